import Home2 from 'iconsax-react-nativejs/dist/esm/Home2';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/base/AppText';
import {Badge} from '../../../components/base/Badge';
import {Button} from '../../../components/buttons/Button';
import {LineThumbnail} from '../../../components/races/LineThumbnail';
import {useRecordFirstArrival} from '../../../hooks/trainingReleases/useRecordFirstArrival';
import {
  getTrainingLine,
  type MyTrainingRelease,
} from '../../../hooks/trainingReleases/useTrainingReleases';
import {formatCourse} from '../../../services/lineFormat';
import {formatDuration} from '../../../services/timeFormat';

export function ActiveFlightCard({
  release,
  nowMs,
}: {
  release: MyTrainingRelease;
  nowMs: number;
}): ReactNode {
  const {t} = useTranslation();
  const recordFirstArrival = useRecordFirstArrival();
  const line = getTrainingLine(release);
  return (
    <View className="gap-3 rounded-large bg-overlay p-4">
      <View className="flex-row items-center gap-3">
        <View className="flex-1 items-start gap-0.5">
          <Badge
            tone="primary"
            hasDot
            label={t('trainingReleases.status.flying')}
          />
          <AppText variant="titleLarge" color="onOverlay">
            {formatDuration(nowMs - Date.parse(release.releasedAt))}
          </AppText>
          <AppText variant="label" color="onOverlaySecondary">
            {formatCourse(line)} ·{' '}
            {t('trainingReleases.birds', {count: release.birdCount})}
          </AppText>
        </View>
        <LineThumbnail line={line} width={76} height={84} />
      </View>
      <Button
        label={t('trainingReleases.recordArrival')}
        icon={Home2}
        variant="primary"
        onPress={() => recordFirstArrival(release)}
      />
    </View>
  );
}
