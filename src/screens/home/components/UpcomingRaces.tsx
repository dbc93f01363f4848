import {useNavigation} from '@react-navigation/native';
import Flag from 'iconsax-react-nativejs/dist/esm/Flag';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {CompactState} from '../../../components/feedback/EmptyState';
import {QueryFallback} from '../../../components/feedback/QueryFallback';
import {SectionHeader} from '../../../components/layout/SectionHeader';
import {useRaces} from '../../../hooks/races/useRaces';
import {RaceCarousel} from './RaceCarousel';
import {UpcomingRaceSkeleton} from './UpcomingRaceCard';

const RACE_COUNT = 10;

export function UpcomingRaces(): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const query = useRaces({status: 'upcoming', limit: RACE_COUNT});
  const races = query.data;
  return (
    <>
      <SectionHeader
        title={t('home.upcomingRaces')}
        onSeeAll={() =>
          navigation.navigate('Tabs', {
            screen: 'Races',
            params: {status: 'upcoming'},
          })
        }
      />
      {!races && (
        <QueryFallback
          isCompact
          query={query}
          skeleton={<UpcomingRaceSkeleton />}
        />
      )}
      {races?.length === 0 && (
        <CompactState
          icon={Flag}
          title={t('races.emptyTitle.upcoming')}
          message={t('races.emptyMessage')}
        />
      )}
      {races && races.length > 0 && <RaceCarousel races={races} />}
    </>
  );
}
