import {useNavigation} from '@react-navigation/native';
import Buildings from 'iconsax-react-nativejs/dist/esm/Buildings';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/buttons/Button';
import {SegmentedControl} from '../../components/buttons/SegmentedControl';
import {EmptyState} from '../../components/feedback/EmptyState';
import {CardSeparator, QueryList} from '../../components/layout/QueryList';
import {Screen} from '../../components/layout/Screen';
import {TabHeader} from '../../components/layout/TabHeader';
import {RaceCard, RaceCardSkeleton} from '../../components/races/RaceCard';
import {useRaces} from '../../hooks/races/useRaces';

const STATUSES = ['upcoming', 'live', 'finished'] as const;

export function RacesScreen(): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [status, setStatus] = useState<(typeof STATUSES)[number]>('upcoming');
  const query = useRaces({status});
  const directoryButton = (
    <Button
      label={t('races.organizers')}
      icon={Buildings}
      variant="raised"
      size="small"
      onPress={() => navigation.navigate('OrganizerDirectory')}
    />
  );
  return (
    <Screen
      header={<TabHeader title={t('tabs.Races')} action={directoryButton} />}>
      <SegmentedControl
        options={STATUSES.map(value => ({
          value,
          label: t(`raceStatus.${value}`),
        }))}
        value={status}
        onChange={setStatus}
        className="mx-4 mb-2.5"
      />
      <QueryList
        key={status}
        query={query}
        items={query.data}
        keyExtractor={race => race.id}
        renderItem={({item}) => <RaceCard race={item} />}
        ItemSeparatorComponent={CardSeparator}
        skeleton={<RaceCardSkeleton />}
        emptyState={
          <EmptyState
            title={t(`races.emptyTitle.${status}`)}
            message={t('races.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
