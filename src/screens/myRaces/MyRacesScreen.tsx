import {useNavigation} from '@react-navigation/native';
import Flag from 'iconsax-react-nativejs/dist/esm/Flag';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {IconButton} from '../../components/buttons/IconButton';
import {EmptyState} from '../../components/feedback/EmptyState';
import {PigeonGlyph, PlusGlyph} from '../../components/icons/glyphs';
import {CardSeparator, QueryList} from '../../components/layout/QueryList';
import {Screen} from '../../components/layout/Screen';
import {ScrollContent} from '../../components/layout/ScrollContent';
import {GroupLabel} from '../../components/layout/SectionHeader';
import {TabHeader} from '../../components/layout/TabHeader';
import {useIsSignedIn} from '../../hooks/account/useUserId';
import {useMyRaces} from '../../hooks/myRaces/useMyRaces';
import {usePushRegistration} from '../../hooks/notifications/usePushRegistration';
import {isRaceActive} from '../../services/raceState';
import {MyRaceCardSkeleton} from './components/MyRaceCard';
import {SwipeableRaceCard} from './components/SwipeableRaceCard';

function MyRacesEmptyState(): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <View className="pt-12">
      <EmptyState
        title={t('myRaces.emptyTitle')}
        message={t('myRaces.emptyMessage')}
        action={{
          label: t('myRaces.browse'),
          icon: Flag,
          onPress: () => navigation.navigate('Tabs', {screen: 'Races'}),
        }}
      />
    </View>
  );
}

function HeaderActions(): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <IconButton
        icon={PigeonGlyph}
        label={t('pigeons.title')}
        variant="raised"
        onPress={() => navigation.navigate('MyPigeons')}
      />
      <IconButton
        icon={PlusGlyph}
        label={t('myRaces.add')}
        variant="raised"
        onPress={() => navigation.navigate('Tabs', {screen: 'Races'})}
      />
    </>
  );
}

function MyRaceList(): ReactNode {
  const {t} = useTranslation();
  const {myRaces, query} = useMyRaces();
  const firstEarlierIndex = myRaces.findIndex(({race}) => !isRaceActive(race));
  usePushRegistration(myRaces.some(({race}) => isRaceActive(race)));
  return (
    <QueryList
      query={query}
      items={myRaces}
      keyExtractor={({race}) => race.id}
      renderItem={({item, index}) => (
        <>
          {index === firstEarlierIndex && (
            <GroupLabel label={t('myRaces.earlier')} />
          )}
          <SwipeableRaceCard myRace={item} />
        </>
      )}
      ItemSeparatorComponent={CardSeparator}
      skeleton={<MyRaceCardSkeleton />}
      emptyState={<MyRacesEmptyState />}
    />
  );
}

export function MyRacesScreen(): ReactNode {
  const {t} = useTranslation();
  const isSignedIn = useIsSignedIn();
  return (
    <Screen
      header={
        <TabHeader
          title={t('tabs.MyRaces')}
          action={isSignedIn && <HeaderActions />}
        />
      }>
      {isSignedIn ? (
        <MyRaceList />
      ) : (
        <ScrollContent>
          <MyRacesEmptyState />
        </ScrollContent>
      )}
    </Screen>
  );
}
