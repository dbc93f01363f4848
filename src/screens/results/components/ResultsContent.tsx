import type {FlashListRef} from '@shopify/flash-list';
import {useRef, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Banner} from '../../../components/feedback/Banner';
import {QueryList} from '../../../components/layout/QueryList';
import {Screen} from '../../../components/layout/Screen';
import {ClaimAllBanner} from '../../../components/myRaces/ClaimAllBanner';
import {ResultTableSkeleton} from '../../../components/results/ResultTableSkeleton';
import {ModalSheet} from '../../../components/sheets/ModalSheet';
import {useIsSignedIn} from '../../../hooks/account/useUserId';
import {useMyRace} from '../../../hooks/myRaces/useMyRace';
import {useLiveResults} from '../../../hooks/results/useLiveResults';
import {useSearchText} from '../../../hooks/results/useSearchText';
import type {Race} from '../../../services/api/generated';
import {
  filterMyItems,
  isResultEntry,
  type ResultFilter,
  type ResultItem,
} from '../resultItems';
import {useResultSheet} from '../useResultSheet';
import {ArrivalProgressCard} from './ArrivalProgressCard';
import {ColumnHeaders} from './ColumnHeaders';
import {PendingRow} from './PendingRow';
import {ResultControls} from './ResultControls';
import {ResultDetails} from './ResultDetails';
import {ResultRow} from './ResultRow';
import {ResultsEmptyState} from './ResultsEmptyState';
import {ResultsHeader} from './ResultsHeader';
import {TableRow} from './TableRow';

interface ResultsContentProps {
  race: Race;
  initialFilter: ResultFilter;
  initialSearch: string | undefined;
  refetchRace: () => Promise<unknown>;
}

export function ResultsContent({
  race,
  initialFilter,
  initialSearch,
  refetchRace,
}: ResultsContentProps): ReactNode {
  const {t} = useTranslation();
  const listRef = useRef<FlashListRef<ResultItem>>(null);
  const isSignedIn = useIsSignedIn();
  const [filter, setFilter] = useState(initialFilter);
  const {searchText, setSearchText, search} = useSearchText(initialSearch);
  const myRace = useMyRace(race.id);
  const results = useLiveResults({
    raceId: race.id,
    search: filter === 'all' ? search : '',
    resultsVersion: race.resultsVersion,
  });
  const items: ResultItem[] =
    filter === 'all'
      ? (results.entries ?? [])
      : filterMyItems([...myRace.results, ...myRace.pendingEntries], search);
  const sheet = useResultSheet(items);

  function renderRow(item: ResultItem): ReactNode {
    if (!isResultEntry(item)) {
      return <PendingRow entry={item} raceStatus={race.status} />;
    }
    const myResult = myRace.results.find(result => result.id === item.id);
    return (
      <ResultRow
        entry={item}
        myResult={myResult}
        isRecent={results.recentIds.includes(item.id)}
        releaseAt={race.releaseAt}
        utcOffset={race.utcOffset}
        offsetChange={race.offsetChange}
        speedDecimalCount={race.speedDecimalCount}
        onPress={sheet.openSheet}
        onClaim={myResult && myRace.claimResult}
      />
    );
  }

  const listHeader = (
    <View className="gap-2.5">
      {/* During a search, the matching rows need the space above the keyboard. */}
      {race.arrivalCount > 0 && searchText === '' && (
        <ArrivalProgressCard race={race} myResults={myRace.results} />
      )}
      <ResultControls
        searchText={searchText}
        filter={filter}
        onSearchTextChange={setSearchText}
        onFilterChange={setFilter}
      />
      {myRace.claimableCount > 1 && (
        <ClaimAllBanner
          race={race}
          claimableCount={myRace.claimableCount}
          className="rounded-large border border-border p-2 pl-4"
        />
      )}
      {items.length > 0 && <ColumnHeaders race={race} />}
    </View>
  );

  return (
    <Screen
      header={
        <ResultsHeader
          race={race}
          isScrolled={results.isScrolled}
          onScrollToTop={() => listRef.current?.scrollToOffset({offset: 0})}
        />
      }>
      {results.hasRefetchFailed && (
        <View className="px-4 pb-2.5">
          <Banner message={t('results.outOfDate')} />
        </View>
      )}
      <QueryList
        ref={listRef}
        query={filter === 'mine' && isSignedIn ? myRace.query : results.query}
        items={items}
        keyExtractor={item => (isResultEntry(item) ? item.id : item.ringNumber)}
        renderItem={({item, index}) => (
          <TableRow
            items={items}
            index={index}
            prizeCount={race.prizeCount}
            myResults={myRace.results}>
            {renderRow(item)}
          </TableRow>
        )}
        ListHeaderComponent={listHeader}
        keyboardDismissMode="on-drag"
        // Near the top, a new leader must come into view; further down, the visible rows must stay in place.
        maintainVisibleContentPosition={{disabled: !results.isScrolled}}
        onViewableItemsChanged={results.onViewableItemsChanged}
        onRefresh={() =>
          Promise.all([
            refetchRace(),
            results.refresh(),
            isSignedIn && myRace.query.refetch(),
          ])
        }
        skeleton={<ResultTableSkeleton />}
        emptyState={
          <ResultsEmptyState race={race} filter={filter} search={search} />
        }
      />
      <ModalSheet
        isOpen={sheet.isOpen}
        onClose={sheet.closeSheet}
        title={sheet.entry?.ringNumber}>
        {sheet.entry && (
          <ResultDetails
            race={race}
            entry={sheet.entry}
            myRace={myRace}
            onClose={sheet.closeSheet}
          />
        )}
      </ModalSheet>
    </Screen>
  );
}
