import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../../components/base/AppText';
import {Card} from '../../../components/base/Card';
import {StatGroup} from '../../../components/base/StatGroup';
import {SegmentedControl} from '../../../components/buttons/SegmentedControl';
import {LineChart} from '../../../components/charts/LineChart';
import {useIsNarrowScreen} from '../../../hooks/device/useIsNarrowScreen';
import type {MyTrainingRelease} from '../../../hooks/trainingReleases/useTrainingReleases';
import {formatLineKilometers} from '../../../services/lineFormat';
import {formatInstant} from '../../../services/timeFormat';
import {
  formatCount,
  formatKilometers,
  formatSpeed,
} from '../../../utils/numberFormat';

const CHART_HEIGHT = 140;
/** Speeds differ by little, so their axis starts just below the slowest one. */
const SPEED_BASELINE_FRACTION = 0.9;

type Metric = 'speedMpm' | 'distanceM';

const METRICS: Metric[] = ['speedMpm', 'distanceM'];

function SeasonChart({
  season,
  metric,
}: {
  season: MyTrainingRelease[];
  metric: Metric;
}): ReactNode {
  const {t} = useTranslation();
  const isSpeed = metric === 'speedMpm';
  const points = season.flatMap(release => {
    const y = release[metric];
    return y === null
      ? []
      : {
          x: Date.parse(release.releasedAt),
          y,
          label: isSpeed ? formatSpeed(y, 0) : formatLineKilometers(y),
        };
  });
  if (points.length < 2) {
    return (
      <AppText color="textSecondary" className="py-4 text-center">
        {t('trainingReleases.chartHint')}
      </AppText>
    );
  }
  const values = points.map(({y}) => y);
  const maxValue = Math.max(...values);
  return (
    <LineChart
      points={points}
      markers={points.map(point => ({
        ...point,
        variant: point.y === maxValue ? 'highlight' : 'hollow',
      }))}
      xTicks={points.map(({x}) => ({
        value: x,
        label: formatInstant(x, 'monthDay'),
      }))}
      yDomain={[
        isSpeed ? Math.min(...values) * SPEED_BASELINE_FRACTION : 0,
        maxValue,
      ]}
      height={CHART_HEIGHT}
      accessibilityLabel={t('trainingReleases.chartDescription', {
        metric: t(`trainingReleases.metrics.${metric}`),
        values: points.map(({label}) => label).join(', '),
      })}
    />
  );
}

/** `season` is oldest first. */
export function SeasonCard({season}: {season: MyTrainingRelease[]}): ReactNode {
  const {t} = useTranslation();
  const [metric, setMetric] = useState<Metric>('speedMpm');
  const speedDecimalCount = useIsNarrowScreen() ? 0 : 3;
  const totalDistanceM = season.reduce(
    (sum, release) => sum + release.distanceM,
    0,
  );
  const speedsMpm = season.flatMap(release => release.speedMpm ?? []);
  return (
    <Card className="gap-3 p-4">
      <AppText role="heading" variant="headline">
        {t('trainingReleases.season')}
      </AppText>
      <StatGroup
        stats={[
          {
            label: t('trainingReleases.releaseCount'),
            value: formatCount(season.length),
          },
          {
            label: t('trainingReleases.totalDistance'),
            value: formatKilometers(totalDistanceM),
            unit: t('units.km'),
          },
          {
            label: t('trainingReleases.bestSpeed'),
            value:
              speedsMpm.length > 0
                ? formatSpeed(Math.max(...speedsMpm), speedDecimalCount)
                : '–',
            unit: t('units.mpm'),
          },
        ]}
      />
      <SeasonChart season={season} metric={metric} />
      <SegmentedControl
        options={METRICS.map(value => ({
          value,
          label: t(`trainingReleases.metrics.${value}`),
        }))}
        value={metric}
        onChange={setMetric}
      />
    </Card>
  );
}
