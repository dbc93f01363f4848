import {useNavigation} from '@react-navigation/native';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {IconButton} from '../../components/buttons/IconButton';
import {EmptyState} from '../../components/feedback/EmptyState';
import {QueuedLabel} from '../../components/feedback/QueuedLabel';
import {RowSkeleton} from '../../components/feedback/Skeleton';
import {SearchField} from '../../components/forms/SearchField';
import {PlusGlyph, SearchGlyph} from '../../components/icons/glyphs';
import {CardSeparator, QueryList} from '../../components/layout/QueryList';
import {Screen} from '../../components/layout/Screen';
import {StackHeader} from '../../components/layout/StackHeader';
import {usePendingActions} from '../../hooks/actionQueue/useQueuedActions';
import {usePushRegistration} from '../../hooks/notifications/usePushRegistration';
import {useMyPigeons} from '../../hooks/pigeons/useMyPigeons';
import {filterPigeons} from '../../utils/pigeonSearch';
import {PigeonCard} from './components/PigeonCard';

/** Fewer pigeons fit on one screen. */
const MIN_SEARCHABLE_COUNT = 7;

export function MyPigeonsScreen(): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {pigeons, query} = useMyPigeons();
  const ownerActions = usePendingActions('addOwnerPigeons');
  const [searchText, setSearchText] = useState('');
  usePushRegistration(pigeons.length > 0);
  const addAction = {
    label: t('pigeons.add'),
    icon: PlusGlyph,
    onPress: () => navigation.navigate('PigeonForm'),
  };
  return (
    <Screen
      header={
        <StackHeader
          title={t('pigeons.title')}
          subtitle={
            pigeons.length > 0
              ? t('pigeons.count', {count: pigeons.length})
              : undefined
          }
          action={<IconButton {...addAction} variant="raised" />}
        />
      }>
      {(pigeons.length >= MIN_SEARCHABLE_COUNT || searchText !== '') && (
        <SearchField
          placeholder={t('pigeons.search')}
          value={searchText}
          onChangeText={setSearchText}
          className="px-4 pb-2.5"
        />
      )}
      {ownerActions.map(({id, payload}) => (
        <View key={id} className="px-5 pb-2.5">
          <QueuedLabel
            label={t('pigeons.ownerQueued', {ownerName: payload.ownerName})}
          />
        </View>
      ))}
      <QueryList
        query={query}
        items={filterPigeons(pigeons, searchText)}
        keyExtractor={pigeon => pigeon.id}
        renderItem={({item}) => <PigeonCard pigeon={item} />}
        ItemSeparatorComponent={CardSeparator}
        skeleton={<RowSkeleton />}
        emptyState={
          pigeons.length > 0 ? (
            <EmptyState
              icon={SearchGlyph}
              title={t('pigeons.noMatchTitle')}
              message={t('pigeons.noMatchMessage')}
            />
          ) : (
            <EmptyState
              title={t('pigeons.emptyTitle')}
              message={t('pigeons.emptyMessage')}
              action={{...addAction, label: t('pigeons.addFirst')}}
            />
          )
        }
      />
    </Screen>
  );
}
