import {CommonActions, useNavigation} from '@react-navigation/native';
import Buildings from 'iconsax-react-nativejs/dist/esm/Buildings';
import Map1 from 'iconsax-react-nativejs/dist/esm/Map1';
import RowVertical from 'iconsax-react-nativejs/dist/esm/RowVertical';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/buttons/Button';
import {IconButton} from '../../components/buttons/IconButton';
import {SegmentedControl} from '../../components/buttons/SegmentedControl';
import {EmptyState} from '../../components/feedback/EmptyState';
import {Screen} from '../../components/layout/Screen';
import {TabHeader} from '../../components/layout/TabHeader';
import {useIsNarrowScreen} from '../../hooks/device/useIsNarrowScreen';
import {useRaces} from '../../hooks/races/useRaces';
import type {RaceStatus} from '../../services/api/generated';
import {RaceList} from './components/RaceList';
import {RaceMap} from './components/RaceMap';

const STATUSES = ['upcoming', 'live', 'finished'] as const;

interface RacesScreenProps {
  route: {params?: {status?: RaceStatus}};
}

export function RacesScreen({route}: RacesScreenProps): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  // A link can carry any text as its status.
  const status =
    STATUSES.find(value => value === route.params?.status) ?? 'upcoming';
  const [isMapShown, setIsMapShown] = useState(false);
  const query = useRaces({status});
  const isNarrowScreen = useIsNarrowScreen();
  const directoryAction = {
    label: t('races.organizers'),
    icon: Buildings,
    onPress: () => navigation.navigate('OrganizerDirectory'),
  };
  const actions = (
    <>
      <IconButton
        icon={isMapShown ? RowVertical : Map1}
        label={t(isMapShown ? 'raceList.list' : 'raceList.map')}
        variant="raised"
        onPress={() => setIsMapShown(!isMapShown)}
      />
      {isNarrowScreen ? (
        <IconButton {...directoryAction} variant="raised" />
      ) : (
        <Button {...directoryAction} variant="raised" size="small" />
      )}
    </>
  );
  return (
    <Screen header={<TabHeader title={t('tabs.Races')} action={actions} />}>
      <SegmentedControl
        options={STATUSES.map(value => ({
          value,
          label: t(`raceStatus.${value}`),
        }))}
        value={status}
        onChange={value =>
          navigation.dispatch(CommonActions.setParams({status: value}))
        }
        className="mx-4 mb-2.5"
      />
      {isMapShown && query.data?.length ? (
        <RaceMap
          races={query.data}
          onLoadMore={
            query.hasNextPage ? () => void query.fetchNextPage() : undefined
          }
        />
      ) : (
        <RaceList
          key={status}
          query={query}
          emptyState={
            <EmptyState
              title={t(`races.emptyTitle.${status}`)}
              message={t('races.emptyMessage')}
            />
          }
        />
      )}
    </Screen>
  );
}
