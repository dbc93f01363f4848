import {clsx} from 'clsx';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {AppText, COMPACT_FONT_SCALE} from '../base/AppText';
import {PigeonGlyph} from '../icons/glyphs';
import {Icon} from '../icons/Icon';

const MEDAL_CLASS_NAMES = ['bg-rankFirst', 'bg-rankSecond', 'bg-rankThird'];
const MIN_LONG_RANK = 100;

interface RankBadgeProps {
  /** Null for a pigeon without a result. */
  rank: number | null;
  isProvisional?: boolean;
}

/** The top three ranks have medal colours. A provisional or missing rank has a dashed outline. */
export function RankBadge({
  rank,
  isProvisional = false,
}: RankBadgeProps): ReactNode {
  const medalClassName =
    rank === null ? undefined : MEDAL_CLASS_NAMES[rank - 1];
  return (
    <View className="min-w-9 items-center">
      <View
        className={clsx(
          'min-h-8 min-w-8 items-center justify-center rounded-full',
          medalClassName,
          (isProvisional || rank === null) &&
            'border border-dashed border-borderControl px-1',
        )}>
        {rank === null ? (
          <Icon icon={PigeonGlyph} size={18} color="iconInactive" />
        ) : (
          <AppText
            variant={rank >= MIN_LONG_RANK ? 'badge' : 'bodyStrong'}
            color={medalClassName ? 'onPrimary' : 'textPrimary'}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {rank}
          </AppText>
        )}
      </View>
    </View>
  );
}
