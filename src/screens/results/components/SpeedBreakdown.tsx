import {millisecondsInMinute} from 'date-fns/constants';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/base/AppText';
import {Card} from '../../../components/base/Card';
import {Divider} from '../../../components/base/Divider';
import {DetailRow} from '../../../components/races/DetailRow';
import type {Race, ResultEntry} from '../../../services/api/generated';
import {formatExactDuration} from '../../../services/arrivalFormat';
import {formatDistance} from '../../../services/distanceFormat';
import {
  formatDay,
  formatForeignOffset,
  formatInstant,
} from '../../../services/timeFormat';
import {formatCount, formatSpeed} from '../../../utils/numberFormat';
import {getRaceOffset} from '../../../utils/raceOffset';

export function SpeedBreakdown({
  race,
  entry,
}: {
  race: Race;
  entry: ResultEntry;
}): ReactNode {
  const {t} = useTranslation();
  const distanceM = entry.distanceM ?? race.distanceM;
  const elapsedMs = Date.parse(entry.arrivalAt) - Date.parse(race.releaseAt);
  // A computed speed is unrounded, so it gives back the server's flight time without repeating the neutralization rules.
  const flightTimeMs = entry.isSpeedPublished
    ? elapsedMs
    : Math.round((distanceM / entry.speedMpm) * millisecondsInMinute);
  const neutralizedMs = elapsedMs - flightTimeMs;

  function formatTime(instant: string): string {
    const utcOffset = getRaceOffset(race, instant);
    return [
      `${formatDay(instant, utcOffset)} ·`,
      formatInstant(instant, 'timeWithSeconds', utcOffset),
      formatForeignOffset(instant, utcOffset),
    ]
      .filter(Boolean)
      .join(' ');
  }

  return (
    <Card className="px-4 py-3">
      <View className="flex-row flex-wrap items-baseline gap-x-1.5">
        <AppText variant="display">
          {formatSpeed(entry.speedMpm, race.speedDecimalCount)}
        </AppText>
        <AppText variant="bodyMedium" color="textSecondary">
          {t('units.mpm')}
        </AppText>
      </View>
      <AppText variant="label" color="textAccent">
        {entry.isSpeedPublished
          ? t('results.breakdown.published')
          : t('results.breakdown.formula', {
              meters: formatCount(distanceM),
              minutes: Number((flightTimeMs / millisecondsInMinute).toFixed(5)),
            })}
      </AppText>
      <Divider className="mb-2 mt-3" />
      <DetailRow
        label={t(
          entry.distanceM === null
            ? 'raceDetail.distance'
            : 'results.breakdown.loftDistance',
        )}
        value={formatDistance(distanceM, 3)}
      />
      <DetailRow
        label={t('results.breakdown.released')}
        value={formatTime(race.releaseAt)}
      />
      <DetailRow
        label={t('results.breakdown.arrived')}
        value={formatTime(entry.arrivalAt)}
      />
      {neutralizedMs > 0 && (
        <DetailRow
          label={t('raceDetail.nightHours')}
          value={`− ${formatExactDuration(neutralizedMs)}`}
        />
      )}
      <DetailRow
        label={t(
          entry.isSpeedPublished
            ? 'results.breakdown.elapsedTime'
            : 'results.breakdown.flightTime',
        )}
        value={formatExactDuration(flightTimeMs)}
      />
    </Card>
  );
}
