import type {ReactNode} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/base/Card';
import {StatGroup} from '../../../components/base/StatGroup';
import {computeDistanceM, type GeoPoint} from '../../../utils/greatCircle';
import {formatKilometers, formatSpeed} from '../../../utils/numberFormat';
import {computeTrainingSpeedMpm} from '../../../utils/trainingFlight';
import type {TrainingReleaseControl} from '../trainingReleaseForm';

/** The distance and speed that the form's values give. */
export function FlightPreviewCard({
  control,
  loft,
}: {
  control: TrainingReleaseControl;
  loft: GeoPoint;
}): ReactNode {
  const {t} = useTranslation();
  const [releasePoint, releasedAt, firstArrivalAt] = useWatch({
    control,
    name: ['releasePoint', 'releasedAt', 'firstArrivalAt'],
  });
  if (!releasePoint) {
    return null;
  }
  const distanceM = computeDistanceM(releasePoint, loft);
  const speedMpm = computeTrainingSpeedMpm(
    distanceM,
    releasedAt,
    firstArrivalAt,
  );
  return (
    <Card className="px-4 py-3">
      <StatGroup
        stats={[
          {
            label: t('lines.distance'),
            value: formatKilometers(distanceM, 3),
            unit: t('units.km'),
          },
          {
            label: t('trainingReleases.speed'),
            value: speedMpm === null ? '–' : formatSpeed(speedMpm),
            unit: t('units.mpm'),
          },
        ]}
      />
    </Card>
  );
}
