import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../../components/base/AppText';
import {EmptyState} from '../../../components/feedback/EmptyState';
import {SearchField} from '../../../components/forms/SearchField';
import {SearchGlyph} from '../../../components/icons/glyphs';
import {QueryList} from '../../../components/layout/QueryList';
import {ResultTableSkeleton} from '../../../components/results/ResultTableSkeleton';
import {useManagedResults} from '../../../hooks/arrivals/useManagedResults';
import {useSearchText} from '../../../hooks/results/useSearchText';
import type {Race} from '../../../services/api/generated';
import {isRaceReleased} from '../../../services/raceState';
import {formatCount} from '../../../utils/numberFormat';
import {ManagedResultRow} from './ManagedResultRow';

const MAX_SEARCH_LENGTH = 100;

function NoResults({race, search}: {race: Race; search: string}): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  if (search !== '') {
    return (
      <EmptyState
        icon={SearchGlyph}
        title={t('consoleResults.noMatchTitle')}
        message={t('consoleResults.noMatchMessage')}
      />
    );
  }
  const importAction = {
    label: t('imports.results.title'),
    onPress: () =>
      navigation.navigate('Import', {raceId: race.id, target: 'results'}),
  };
  return (
    <EmptyState
      title={t('consoleResults.emptyTitle')}
      message={t('consoleResults.emptyMessage')}
      action={isRaceReleased(race) ? importAction : undefined}
    />
  );
}

export function ManagedResultList({race}: {race: Race}): ReactNode {
  const {t} = useTranslation();
  const {searchText, setSearchText, search} = useSearchText();
  const query = useManagedResults(race.id, search);
  const results = query.data ?? [];
  const summary = search === '' && results.length > 0 && (
    <AppText variant="label" color="textSecondary" className="px-1 pb-2">
      {t('consoleResults.summary', {
        count: race.arrivalCount,
        total: formatCount(race.arrivalCount),
      })}
    </AppText>
  );
  return (
    <>
      <SearchField
        placeholder={t('consoleResults.search')}
        value={searchText}
        maxLength={MAX_SEARCH_LENGTH}
        className="px-4 pb-2.5"
        onChangeText={setSearchText}
      />
      <QueryList
        query={query}
        items={results}
        keyExtractor={result => result.id}
        renderItem={({item, index}) => (
          <ManagedResultRow
            race={race}
            result={item}
            isFirst={index === 0}
            isLast={index === results.length - 1}
          />
        )}
        ListHeaderComponent={summary || undefined}
        skeleton={<ResultTableSkeleton />}
        emptyState={<NoResults race={race} search={search} />}
      />
    </>
  );
}
