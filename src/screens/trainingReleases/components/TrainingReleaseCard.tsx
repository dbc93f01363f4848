import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/base/AppText';
import {Badge} from '../../../components/base/Badge';
import {TouchableCard} from '../../../components/base/Card';
import {QueuedLabel} from '../../../components/feedback/QueuedLabel';
import {LineThumbnail} from '../../../components/races/LineThumbnail';
import {
  getTrainingLine,
  type MyTrainingRelease,
} from '../../../hooks/trainingReleases/useTrainingReleases';
import {formatCourse} from '../../../services/lineFormat';
import {formatDayAndTime} from '../../../services/timeFormat';
import {formatSpeed} from '../../../utils/numberFormat';
import {getFlightStatus} from '../flightStatus';

const STATUS_TONES = {
  planned: 'accent',
  flying: 'primary',
  unrecorded: 'neutral',
} as const;

export function TrainingReleaseCard({
  release,
  nowMs,
}: {
  release: MyTrainingRelease;
  nowMs: number;
}): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const line = getTrainingLine(release);
  const status = getFlightStatus(release, nowMs);
  return (
    <TouchableCard
      className="flex-row items-center gap-3 p-2 pr-4"
      onPress={() =>
        navigation.navigate('TrainingReleaseForm', {releaseId: release.id})
      }>
      <LineThumbnail line={line} width={76} height={92} />
      <View className="flex-1 gap-0.5">
        <AppText variant="headline">
          {formatDayAndTime(release.releasedAt)}
        </AppText>
        <AppText variant="label" color="textSecondary">
          {formatCourse(line)} ·{' '}
          {t('trainingReleases.birds', {count: release.birdCount})}
        </AppText>
        {release.note !== null && (
          <AppText variant="label" color="textSecondary" numberOfLines={1}>
            {release.note}
          </AppText>
        )}
        {release.speedMpm !== null && (
          <AppText variant="titleSmall">
            {formatSpeed(release.speedMpm)}{' '}
            <AppText variant="label" color="textSecondary">
              {t('units.mpm')}
            </AppText>
          </AppText>
        )}
        {status !== 'arrived' && (
          <View className="items-start pt-0.5">
            <Badge
              tone={STATUS_TONES[status]}
              label={t(`trainingReleases.status.${status}`)}
            />
          </View>
        )}
        {release.isQueued && <QueuedLabel />}
      </View>
    </TouchableCard>
  );
}
