import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {Card} from '../../../components/base/Card';
import {Divider} from '../../../components/base/Divider';
import {ShareButton} from '../../../components/buttons/ShareButton';
import {Banner} from '../../../components/feedback/Banner';
import {StatusBars} from '../../../components/layout/Screen';
import {ScreenFooter} from '../../../components/layout/ScreenFooter';
import {useRefreshControl} from '../../../components/layout/useRefreshControl';
import {ForecastCredit} from '../../../components/weather/ForecastCredit';
import {RaceWeatherMap} from '../../../components/weather/RaceWeatherMap';
import {useCurrentTimeMs} from '../../../hooks/device/useCurrentTimeMs';
import {useRaceWeather} from '../../../hooks/weather/useRaceWeather';
import type {Race} from '../../../services/api/generated';
import {isAwaitingFirstArrival} from '../../../services/raceState';
import {formatInstant} from '../../../services/timeFormat';
import {formatKilometers} from '../../../utils/numberFormat';
import {listScheduleSteps} from '../scheduleSteps';
import {useRaceActions} from '../useRaceActions';
import {RaceDetailLayout} from './RaceDetailLayout';
import {RaceHeading} from './RaceHeading';
import {RaceRulesCard} from './RaceRulesCard';
import {RaceSchedule} from './RaceSchedule';
import {RaceStats} from './RaceStats';

export function RaceDetailContent({
  race,
  refetchRace,
}: {
  race: Race;
  refetchRace: () => Promise<unknown>;
}): ReactNode {
  const {t} = useTranslation();
  const nowMs = useCurrentTimeMs();
  const {
    state: weatherState,
    arrivalEstimate,
    refetch: refetchWeather,
  } = useRaceWeather(race);
  const refreshControl = useRefreshControl(() =>
    Promise.all([refetchRace(), refetchWeather()]),
  );
  const isAwaitingArrivals = isAwaitingFirstArrival(race);
  const {footerButtons, overflowButtons} = useRaceActions(
    race,
    isAwaitingArrivals ? arrivalEstimate?.window?.earliestAt : undefined,
  );
  const shareText = t('raceDetail.shareText', {
    race: race.name,
    organizer: race.organizerName,
    kilometers: formatKilometers(race.distanceM),
    date: formatInstant(race.releaseAt, 'date', race.utcOffset),
  });
  return (
    <RaceDetailLayout
      map={<RaceWeatherMap race={race} className="flex-1" />}
      headerAction={
        race.status !== 'draft' && (
          <ShareButton
            text={shareText}
            linkPath={`races/${race.id}`}
            variant="overlay"
          />
        )
      }>
      <ScrollView
        refreshControl={refreshControl}
        contentContainerClassName="px-4 pb-2.5 pt-5">
        <StatusBars />
        <RaceHeading race={race} />
        <View className="gap-2.5">
          {race.status === 'cancelled' && (
            <Banner tone="danger" message={t('raceDetail.cancelledMessage')} />
          )}
          {race.status === 'draft' && (
            <Banner message={t('raceDetail.draftMessage')} />
          )}
          {isAwaitingArrivals &&
            arrivalEstimate?.status === 'windTooStrong' && (
              <Banner message={t('weather.estimateStatus.windTooStrong')} />
            )}
          <Card className="px-4 py-2.5">
            <RaceStats race={race} nowMs={nowMs} />
            <Divider className="mb-1.5 mt-2.5" />
            <RaceSchedule
              steps={listScheduleSteps(race, arrivalEstimate?.window, nowMs)}
            />
          </Card>
          <RaceRulesCard race={race} />
          {overflowButtons}
        </View>
        {'weather' in weatherState && <ForecastCredit />}
      </ScrollView>
      <ScreenFooter>{footerButtons}</ScreenFooter>
    </RaceDetailLayout>
  );
}
