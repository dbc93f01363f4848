import Cup from 'iconsax-react-nativejs/dist/esm/Cup';
import Timer1 from 'iconsax-react-nativejs/dist/esm/Timer1';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/base/AppText';
import {Badge} from '../../../components/base/Badge';
import {CardSegment} from '../../../components/base/Card';
import {Divider} from '../../../components/base/Divider';
import {RankBadge} from '../../../components/results/RankBadge';
import type {PendingEntry, Race} from '../../../services/api/generated';
import {formatPendingStatus} from '../../../services/arrivalFormat';
import {formatForeignOffset} from '../../../services/timeFormat';
import {formatCount} from '../../../utils/numberFormat';

export function ColumnHeaders({race}: {race: Race}): ReactNode {
  const {t} = useTranslation();
  const textProps = {
    variant: 'labelSmall',
    color: 'textSecondary',
    maxFontSizeMultiplier: 1.3,
  } as const;
  return (
    <CardSegment
      isFirst
      isLast={false}
      className="flex-row items-end gap-2 pb-1.5 pl-3 pr-3.5 pt-2.5">
      <AppText {...textProps} className="min-w-9 text-center">
        {t('results.columns.rank')}
      </AppText>
      <AppText {...textProps}>{t('results.columns.ringAndOwner')}</AppText>
      <AppText {...textProps} className="flex-1 text-right">
        {t('results.columns.speedAndArrival')}{' '}
        {formatForeignOffset(race.releaseAt, race.utcOffset)}
      </AppText>
    </CardSegment>
  );
}

function LabelledRule({children}: {children: ReactNode}): ReactNode {
  return (
    <View className="flex-row items-center gap-2 px-2.5 py-1.5">
      <Divider className="flex-1" />
      {children}
      <Divider className="flex-1" />
    </View>
  );
}

export function PrizeLine({prizeCount}: {prizeCount: number}): ReactNode {
  const {t} = useTranslation();
  return (
    <LabelledRule>
      <Badge
        icon={Cup}
        tone="warning"
        label={t('results.prizeLine', {total: formatCount(prizeCount)})}
      />
    </LabelledRule>
  );
}

export function ProvisionalLine(): ReactNode {
  const {t} = useTranslation();
  return (
    <LabelledRule>
      <Badge
        icon={Timer1}
        tone="neutral"
        label={t('results.provisionalLine')}
      />
    </LabelledRule>
  );
}

export function PendingRow({
  entry,
  raceStatus,
}: {
  entry: PendingEntry;
  raceStatus: Race['status'];
}): ReactNode {
  return (
    <View
      accessible
      className="min-h-14 flex-row items-center gap-2 py-1.5 pl-2 pr-2.5">
      <RankBadge rank={null} />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-1">
          <AppText variant="bodyStrong">{entry.ringNumber}</AppText>
          <AppText variant="label" color="textAccent">
            {formatPendingStatus(raceStatus)}
          </AppText>
        </View>
        {entry.pigeonName !== null && (
          <AppText variant="label" color="textSecondary" numberOfLines={1}>
            {entry.pigeonName}
          </AppText>
        )}
      </View>
    </View>
  );
}
