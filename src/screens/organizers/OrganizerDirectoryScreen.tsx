import {useNavigation} from '@react-navigation/native';
import type {FlashListRef} from '@shopify/flash-list';
import {useEffect, useRef, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useDebounce} from 'use-debounce';
import {EmptyState} from '../../components/feedback/EmptyState';
import {RowSkeleton} from '../../components/feedback/Skeleton';
import {SearchGlyph} from '../../components/icons/glyphs';
import {QueryList} from '../../components/layout/QueryList';
import {Screen} from '../../components/layout/Screen';
import {StackHeader} from '../../components/layout/StackHeader';
import {
  useOrganizerDirectory,
  type DirectoryFilter,
} from '../../hooks/organizers/useOrganizerDirectory';
import type {Organizer} from '../../services/api/generated';
import {DirectoryFilters} from './components/DirectoryFilters';
import {OrganizerListRow} from './components/OrganizerListRow';

const SEARCH_DEBOUNCE_MS = 250;
const EMPTY_FILTER: DirectoryFilter = {
  search: '',
  type: undefined,
  provinces: [],
};

export function OrganizerDirectoryScreen(): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const [search] = useDebounce(filter.search, SEARCH_DEBOUNCE_MS);
  const query = useOrganizerDirectory({...filter, search});
  const organizers = query.data?.organizers;
  const isFiltered =
    search !== '' || filter.type !== undefined || filter.provinces.length > 0;
  const listRef = useRef<FlashListRef<Organizer>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({offset: 0, animated: false});
  }, [filter]);

  const emptyState =
    isFiltered || query.isPlaceholderData ? (
      <EmptyState
        icon={SearchGlyph}
        title={t('organizers.noMatchTitle')}
        message={t('organizers.noMatchMessage')}
        action={{
          label: t('organizers.clearFilters'),
          onPress: () => setFilter(EMPTY_FILTER),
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
        skeleton={<RowSkeleton />}
        emptyState={emptyState}
      />
    </Screen>
  );
}
