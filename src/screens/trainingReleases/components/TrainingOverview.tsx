import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {SectionHeader} from '../../../components/layout/SectionHeader';
import type {MyTrainingRelease} from '../../../hooks/trainingReleases/useTrainingReleases';
import {getFlightStatus} from '../flightStatus';
import {selectLatestSeason} from '../trainingSeason';
import {ActiveFlightCard} from './ActiveFlightCard';
import {SeasonCard} from './SeasonCard';

/** The list's header: the flights in progress, then the season. */
export function TrainingOverview({
  releases,
  nowMs,
}: {
  releases: MyTrainingRelease[];
  nowMs: number;
}): ReactNode {
  const {t} = useTranslation();
  const activeReleases = releases.filter(
    release => getFlightStatus(release, nowMs) === 'flying',
  );
  const season = selectLatestSeason(
    releases.filter(release => getFlightStatus(release, nowMs) !== 'planned'),
  );
  return (
    <>
      <View className="gap-2.5 pb-1">
        {activeReleases.map(release => (
          <ActiveFlightCard key={release.id} release={release} nowMs={nowMs} />
        ))}
        {season.length > 1 && <SeasonCard season={season} />}
      </View>
      <SectionHeader title={t('trainingReleases.history')} />
    </>
  );
}
