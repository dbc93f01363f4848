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
import {useIsNarrowScreen} from '../../../hooks/device/useIsNarrowScreen';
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

function EntryStatus({
  entry: {rank},
  race,
}: Pick<EntryRowProps, 'entry' | 'race'>): ReactNode {
  const {t} = useTranslation();
  if (rank !== null) {
    return (
      <Badge
        tone="positive"
        label={t('results.rank', {rank: formatCount(rank)})}
      />
    );
  }
  return (
    race &&
    isRaceReleased(race) && (
      <Badge tone="neutral" label={formatPendingStatus(race.status)} />
    )
  );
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
  const isNarrowScreen = useIsNarrowScreen();
  const status = <EntryStatus entry={entry} race={race} />;
  return (
    <CardSegment isFirst={isFirst} isLast={isLast} className="px-4">
      {!isFirst && <Divider />}
      <Touchable
        onPress={onPress}
        className="min-h-[60px] flex-row items-center gap-2 py-2">
        <View className="flex-1">
          <RingText>{entry.ringNumber}</RingText>
          <View className="flex-row items-center gap-2">
            <AppText
              variant={isMine ? 'labelStrong' : 'label'}
              color={isMine ? 'textPositive' : 'textSecondary'}
              numberOfLines={1}
              className="flex-1">
              {isMine
                ? `${t('results.you')} · ${entry.ownerName}`
                : entry.ownerName}
            </AppText>
            {isNarrowScreen && status}
          </View>
        </View>
        {!isNarrowScreen && status}
        <Icon icon={ChevronRightGlyph} size={16} color="textSecondary" />
      </Touchable>
    </CardSegment>
  );
}
