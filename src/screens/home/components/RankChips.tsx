import type {ReactNode} from 'react';
import {View} from 'react-native';
import {AppText, COMPACT_FONT_SCALE} from '../../../components/base/AppText';
import {PigeonGlyph} from '../../../components/icons/glyphs';
import {Icon} from '../../../components/icons/Icon';
import type {MyRace} from '../../../services/api/generated';

/** One chip for each pigeon, dashed until it has a rank. Chips that do not fit wrap out of view. */
export function RankChips({myRace}: {myRace: MyRace}): ReactNode {
  return (
    <View className="h-8 flex-row flex-wrap gap-1 overflow-hidden">
      {myRace.topRanks.map((rank, index) => (
        <View
          key={index}
          className="h-8 justify-center rounded-full bg-primarySubtle px-2">
          <AppText
            variant="labelStrong"
            color="textPositive"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            #{rank}
          </AppText>
        </View>
      ))}
      {myRace.pendingPigeonLabels.map((_, index) => (
        <View
          key={index}
          className="h-8 w-8 items-center justify-center rounded-full border border-dashed border-borderControl">
          <Icon icon={PigeonGlyph} size={18} color="onOverlaySecondary" />
        </View>
      ))}
    </View>
  );
}
