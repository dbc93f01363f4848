import {useNavigation} from '@react-navigation/native';
import type {FlashListRef} from '@shopify/flash-list';
import {useEffect, useRef, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/feedback/EmptyState';
import {SearchField} from '../../components/forms/SearchField';
import {SearchGlyph} from '../../components/icons/glyphs';
import {QueryList} from '../../components/layout/QueryList';
import {Screen} from '../../components/layout/Screen';
import {StackHeader} from '../../components/layout/StackHeader';
import {
  useOrganizerDirectory,
  type DirectoryFilter,
} from '../../hooks/organizers/useOrganizerDirectory';
import {useSearchText} from '../../hooks/results/useSearchText';
import type {Organizer} from '../../services/api/generated';
import {zListOrganizersQuery} from '../../services/api/generated/zod.gen';
import {DirectoryFilters} from './components/DirectoryFilters';
import {DirectorySkeleton} from './components/DirectorySkeleton';
import {OrganizerListRow} from './components/OrganizerListRow';

const MAX_SEARCH_LENGTH =
  zListOrganizersQuery.shape.search.unwrap().maxLength ?? undefined;
const EMPTY_FILTER: DirectoryFilter = {type: undefined, provinces: []};

export function OrganizerDirectoryScreen(): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const {searchText, setSearchText, search} = useSearchText();
  const query = useOrganizerDirectory(search, filter);
  const organizers = query.data?.organizers;
  const isFiltered =
    search !== '' || filter.type !== undefined || filter.provinces.length > 0;
  const listRef = useRef<FlashListRef<Organizer>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({offset: 0, animated: false});
  }, [search, filter]);

  function clearFilters(): void {
    setSearchText('');
    setFilter(EMPTY_FILTER);
  }

  const emptyState =
    isFiltered || query.isPlaceholderData ? (
      <EmptyState
        icon={SearchGlyph}
        title={t('organizers.noMatchTitle')}
        message={t('organizers.noMatchMessage')}
        action={{
          label: t('organizers.clearFilters'),
          onPress: clearFilters,
        }}
      />
    ) : (
      <EmptyState
        title={t('organizers.emptyTitle')}
        message={t('organizers.emptyMessage')}
        action={{
          label: t('me.becomeOrganizer'),
          onPress: () => navigation.navigate('OrganizerApplication'),
        }}
      />
    );

  return (
    <Screen header={<StackHeader title={t('organizers.title')} />}>
      <SearchField
        placeholder={t('organizers.search')}
        value={searchText}
        maxLength={MAX_SEARCH_LENGTH}
        onChangeText={setSearchText}
        className="mx-4"
      />
      <DirectoryFilters
        filter={filter}
        totalCount={query.data?.totalCount}
        onChange={setFilter}
      />
      <QueryList
        ref={listRef}
        query={query}
        items={organizers}
        keyboardDismissMode="on-drag"
        keyExtractor={organizer => organizer.id}
        renderItem={({item, index}) => (
          <OrganizerListRow
            organizer={item}
            isFirst={index === 0}
            isLast={item === organizers?.at(-1)}
          />
        )}
        skeleton={<DirectorySkeleton />}
        emptyState={emptyState}
      />
    </Screen>
  );
}
