import {useNavigation} from '@react-navigation/native';
import Flag from 'iconsax-react-nativejs/dist/esm/Flag';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {CompactState} from '../../../components/feedback/EmptyState';
import {
  QueryFallback,
  type QueryStatus,
} from '../../../components/feedback/QueryFallback';
import {SectionHeader} from '../../../components/layout/SectionHeader';
import type {Race} from '../../../services/api/generated';
import {RaceCarousel} from './RaceCarousel';
import {UpcomingRaceSkeleton} from './UpcomingRaceCard';

export function UpcomingRaces({
  query,
}: {
  query: QueryStatus<Race[]>;
}): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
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
