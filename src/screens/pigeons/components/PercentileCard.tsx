import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../../components/base/AppText';
import {Card} from '../../../components/base/Card';
import {LineChart} from '../../../components/charts/LineChart';
import type {CareerRace} from '../../../services/api/generated';
import {formatInstant} from '../../../services/timeFormat';

const MIN_POINT_COUNT = 2;
const MAX_POINT_COUNT = 12;
/** The percentage points between the lowest result and the bottom of the chart. */
const Y_DOMAIN_MARGIN = 10;

/** Rounds down, so that only a winner shows 100%. The top percent keeps one decimal. */
function formatPercentile(percentile: number): string {
  return `${percentile >= 99 ? Math.floor(percentile * 10) / 10 : Math.floor(percentile)}%`;
}

/** `races` is ordered latest first. Nothing is rendered until two results make a line. */
export function PercentileCard({races}: {races: CareerRace[]}): ReactNode {
  const {t} = useTranslation();
  const points = races
    .flatMap(({percentile, releaseAt, utcOffset}) =>
      percentile === null
        ? []
        : {
            y: percentile,
            label: formatPercentile(percentile),
            date: formatInstant(releaseAt, 'monthDay', utcOffset),
          },
    )
    .slice(0, MAX_POINT_COUNT)
    .reverse()
    .map((point, x) => ({...point, x}));
  if (points.length < MIN_POINT_COUNT) {
    return null;
  }
  return (
    <Card className="px-4 pb-2.5 pt-3.5">
      <AppText role="heading" variant="headline">
        {t('career.percentileTitle')}
      </AppText>
      <AppText variant="label" color="textSecondary" className="mb-1">
        {t('career.percentileSubtitle')}
      </AppText>
      <LineChart
        height={124}
        points={points}
        markers={points.map(point => ({
          ...point,
          variant: point.x === points.length - 1 ? 'highlight' : 'hollow',
        }))}
        xTicks={points.map(({x, date}) => ({value: x, label: date}))}
        yDomain={[
          Math.max(0, Math.min(...points.map(({y}) => y)) - Y_DOMAIN_MARGIN),
          100,
        ]}
        accessibilityLabel={points
          .map(({date, label}) => `${date}: ${label}`)
          .join(', ')}
      />
    </Card>
  );
}
