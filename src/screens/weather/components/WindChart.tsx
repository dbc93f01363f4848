import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {LineChart} from '../../../components/charts/LineChart';
import {formatLineKilometers} from '../../../services/lineFormat';
import {
  formatSignedNumber,
  formatTailwind,
} from '../../../services/weatherFormat';
import type {WeatherHour} from '../../../services/weatherHours';

const CHART_HEIGHT = 120;
const MAX_TICK_COUNT = 7;
/** The axis always spans this range, so that a light wind looks light. */
const MIN_DOMAIN_MPS = [-2, 4];

export function WindChart({
  hour: {samples, estimate},
}: {
  hour: WeatherHour;
}): ReactNode {
  const {t} = useTranslation();
  const points = samples.map(sample => ({
    x: sample.distanceM,
    y: sample.tailwindMps,
  }));
  const domainValuesMps = [...MIN_DOMAIN_MPS, ...points.map(point => point.y)];
  const tickInterval = Math.ceil(points.length / MAX_TICK_COUNT);
  const tickPoints = points.filter(
    (_, index) => index % tickInterval === 0 || index === points.length - 1,
  );
  return (
    <LineChart
      points={points}
      markers={points}
      xTicks={tickPoints.map(({x}) => ({
        value: x,
        label: x === 0 ? `0 ${t('units.km')}` : formatLineKilometers(x),
      }))}
      yDomain={[Math.min(...domainValuesMps), Math.max(...domainValuesMps)]}
      formatYTick={value => formatSignedNumber(value, 0)}
      signLabels={{
        positive: t('weather.tailwind'),
        negative: t('weather.headwind'),
      }}
      isSmooth
      height={CHART_HEIGHT}
      accessibilityLabel={t('weather.chartDescription', {
        tailwind: formatTailwind(estimate.meanTailwindMps),
      })}
    />
  );
}
