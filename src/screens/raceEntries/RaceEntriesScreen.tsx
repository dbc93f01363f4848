import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {EmptyState} from '../../components/feedback/EmptyState';
import {SearchField} from '../../components/forms/SearchField';
import {SearchGlyph} from '../../components/icons/glyphs';
import {QueryList} from '../../components/layout/QueryList';
import {Screen} from '../../components/layout/Screen';
import {GroupLabel} from '../../components/layout/SectionHeader';
import {StackHeader} from '../../components/layout/StackHeader';
import {ResultTableSkeleton} from '../../components/results/ResultTableSkeleton';
import {useMyPigeons} from '../../hooks/pigeons/useMyPigeons';
import {useLiveRace} from '../../hooks/races/useLiveRace';
import {useRaceEntries} from '../../hooks/races/useRaceEntries';
import {useSearchText} from '../../hooks/results/useSearchText';
import type {RaceEntry} from '../../services/api/generated';
import {formatCount} from '../../utils/numberFormat';
import {getRingKey} from '../../utils/ringKey';
import type {ScreenProps} from '../screenProps';
import {AddOwnerPigeonsButton} from './components/AddOwnerPigeonsButton';
import {EntryRow} from './components/EntryRow';
import {EntrySheet} from './components/EntrySheet';

/** Returns the owner that `search` names in full, or else the only owner among the matching `entries`. */
function findSearchedOwner(
  entries: RaceEntry[],
  search: string,
): string | undefined {
  const ownerNames = [...new Set(entries.map(entry => entry.ownerName))];
  return search !== '' && ownerNames.length === 1
    ? ownerNames[0]
    : ownerNames.find(name => name.toLowerCase() === search.toLowerCase());
}

export function RaceEntriesScreen({
  route,
}: ScreenProps<'RaceEntries'>): ReactNode {
  const {t} = useTranslation();
  const {raceId} = route.params;
  const {searchText, setSearchText, search} = useSearchText(
    route.params.search,
  );
  const [sheet, setSheet] = useState<{entry: RaceEntry; isOpen: boolean}>();
  const race = useLiveRace(raceId).data;
  const query = useRaceEntries(raceId, search);
  const entries = query.data ?? [];
  const myRingKeys = new Set(
    useMyPigeons().pigeons.map(pigeon => getRingKey(pigeon.ringNumber)),
  );
  const isMyEntry = ({ringNumber}: RaceEntry): boolean =>
    myRingKeys.has(getRingKey(ringNumber));
  const ownerName = findSearchedOwner(entries, search);
  const hasPigeonsToAdd =
    query.hasNextPage ||
    entries.some(entry => entry.ownerName === ownerName && !isMyEntry(entry));

  return (
    <Screen
      header={
        <StackHeader title={t('raceEntries.title')} subtitle={race?.name} />
      }>
      <View className="gap-2.5 px-4 pb-2.5">
        <SearchField
          placeholder={t('results.search')}
          maxLength={100}
          value={searchText}
          onChangeText={setSearchText}
        />
        {ownerName !== undefined && hasPigeonsToAdd && (
          <AddOwnerPigeonsButton raceId={raceId} ownerName={ownerName} />
        )}
      </View>
      <QueryList
        key={search}
        query={query}
        items={entries}
        keyExtractor={entry => entry.ringNumber}
        keyboardDismissMode="on-drag"
        ListHeaderComponent={
          race?.hasEntryList && search === '' ? (
            <GroupLabel
              label={t('raceEntries.entryCount', {
                count: race.entryCount,
                total: formatCount(race.entryCount),
              })}
            />
          ) : null
        }
        renderItem={({item, index}) => (
          <EntryRow
            entry={item}
            race={race}
            isMine={isMyEntry(item)}
            isFirst={index === 0}
            isLast={index === entries.length - 1}
            onPress={() => setSheet({entry: item, isOpen: true})}
          />
        )}
        skeleton={<ResultTableSkeleton />}
        emptyState={
          search === '' ? (
            <EmptyState
              title={t('raceEntries.emptyTitle')}
              message={t('raceEntries.emptyMessage')}
            />
          ) : (
            <EmptyState
              icon={SearchGlyph}
              title={t('results.noMatchTitle')}
              message={t('results.noMatchMessage')}
            />
          )
        }
      />
      {sheet && (
        <EntrySheet
          {...sheet}
          onClose={() => setSheet({...sheet, isOpen: false})}
          onSearchOwner={setSearchText}
        />
      )}
    </Screen>
  );
}
