import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/base/AppText';
import {Badge} from '../../../components/base/Badge';
import {CardSegment} from '../../../components/base/Card';
import {Divider} from '../../../components/base/Divider';
import {Touchable} from '../../../components/base/Touchable';
import {ChevronRightGlyph} from '../../../components/icons/glyphs';
import {Icon} from '../../../components/icons/Icon';
import {RingText} from '../../../components/pigeons/RingText';
import type {Race, RaceEntry} from '../../../services/api/generated';
import {formatPendingStatus} from '../../../services/arrivalFormat';
import {isRaceReleased} from '../../../services/raceState';
import {formatCount} from '../../../utils/numberFormat';

interface EntryRowProps {
  entry: RaceEntry;
  race: Race | undefined;
  isMine: boolean;
  isFirst: boolean;
  isLast: boolean;
  onPress: () => void;
}

export function EntryRow({
  entry,
  race,
  isMine,
  isFirst,
  isLast,
  onPress,
}: EntryRowProps): ReactNode {
  const {t} = useTranslation();
  const isPending = entry.rank === null && race && isRaceReleased(race);
  return (
    <CardSegment isFirst={isFirst} isLast={isLast} className="px-4">
      {!isFirst && <Divider />}
      <Touchable
        onPress={onPress}
        className="min-h-[60px] flex-row items-center gap-2 py-2">
        <View className="flex-1">
          <RingText>{entry.ringNumber}</RingText>
          <AppText
            variant={isMine ? 'labelStrong' : 'label'}
            color={isMine ? 'textPositive' : 'textSecondary'}
            numberOfLines={1}>
            {isMine
              ? `${t('results.yourBird')} · ${entry.ownerName}`
              : entry.ownerName}
          </AppText>
        </View>
        {entry.rank !== null && (
          <Badge
            tone="positive"
            label={t('results.rank', {rank: formatCount(entry.rank)})}
          />
        )}
        {isPending && (
          <AppText
            variant="labelSmall"
            color="textSecondary"
            maxFontSizeMultiplier={1.3}>
            {formatPendingStatus(race.status)}
          </AppText>
        )}
        <Icon icon={ChevronRightGlyph} size={16} color="textSecondary" />
      </Touchable>
    </CardSegment>
  );
}
