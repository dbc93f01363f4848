import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/base/AppText';
import {Card} from '../../../components/base/Card';
import {Divider} from '../../../components/base/Divider';
import {DetailRow} from '../../../components/races/DetailRow';
import {LineThumbnail} from '../../../components/races/LineThumbnail';
import type {Race} from '../../../services/api/generated';
import {formatDistance} from '../../../services/distanceFormat';
import {formatDayAndTime} from '../../../services/timeFormat';
import {formatPoint} from '../../../utils/coordinates';
import {getRaceLine} from '../../../utils/greatCircle';
import {formatCount} from '../../../utils/numberFormat';

/** The settings that decide the race's schedule and speeds, for the organizer to check. */
export function ReleaseCard({race}: {race: Race}): ReactNode {
  const {t} = useTranslation();
  const {
    basketingAt,
    releaseAt,
    closingAt,
    utcOffset,
    neutralization,
    prizeCount,
  } = race;
  const line = getRaceLine(race);
  return (
    <Card className="gap-3 p-4">
      <View className="flex-row items-center gap-3">
        <LineThumbnail line={line} width={64} height={68} />
        <View className="flex-1 gap-0.5">
          <AppText variant="headline">
            {race.releaseSiteName ?? formatPoint(line.start)}
          </AppText>
          <AppText variant="label" color="textSecondary">
            {t(`console.statusHints.${race.status}`)}
          </AppText>
        </View>
      </View>
      <Divider />
      <View>
        <DetailRow
          label={t('raceForm.basketingAt')}
          value={basketingAt && formatDayAndTime(basketingAt, utcOffset)}
        />
        <DetailRow
          label={t('raceForm.releaseAt')}
          value={formatDayAndTime(releaseAt, utcOffset)}
        />
        <DetailRow
          label={t('raceForm.closingAt')}
          value={closingAt && formatDayAndTime(closingAt, utcOffset)}
        />
        <DetailRow
          label={t(
            race.officialDistanceM === null
              ? 'console.mapDistance'
              : 'console.officialDistance',
          )}
          value={formatDistance(race.distanceM, 3)}
        />
        <DetailRow
          label={t('raceForm.neutralization')}
          value={
            neutralization &&
            `${neutralization.startTime} – ${neutralization.endTime}`
          }
        />
        <DetailRow
          label={t('raceForm.prizeCount')}
          value={prizeCount === null ? null : formatCount(prizeCount)}
        />
      </View>
    </Card>
  );
}
