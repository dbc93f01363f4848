import {useScrollToTop} from '@react-navigation/native';
import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import type {UseInfiniteQueryResult} from '@tanstack/react-query';
import {useRef, type ReactElement, type ReactNode, type RefObject} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';
import {useContentBottomPadding} from '../../hooks/device/useBottomInsets';
import {useTheme} from '../../hooks/theme/useTheme';
import {Button} from '../buttons/Button';
import {QueryFallback, type QueryStatus} from '../feedback/QueryFallback';
import {ListCell} from './ListCell';
import {useRefreshControl} from './useRefreshControl';

const SCREEN_MARGIN = 16;
const SCROLL_ANCHORING_OFF = {disabled: true};

type PagingState = Pick<
  UseInfiniteQueryResult,
  'hasNextPage' | 'isFetchingNextPage' | 'isFetchNextPageError'
>;
type ListQuery = QueryStatus &
  Partial<PagingState> & {fetchNextPage?: () => Promise<unknown>};

interface QueryListProps<Item> extends Omit<
  FlashListProps<Item>,
  'data' | 'onRefresh'
> {
  ref?: RefObject<FlashListRef<Item> | null>;
  /** A finite or infinite query. */
  query: ListQuery;
  items: Item[] | undefined;
  skeleton: ReactElement;
  emptyState: ReactElement;
  /** Defaults to refetching `query`. */
  onRefresh?: () => Promise<unknown>;
}

/** The `ItemSeparatorComponent` of a list of cards. */
export function CardSeparator(): ReactNode {
  return <View className="h-2.5" />;
}

function PagingFooter({query}: {query: ListQuery}): ReactNode {
  const {t} = useTranslation();
  const {colors} = useTheme();
  if (query.isFetchingNextPage) {
    return (
      <ActivityIndicator
        accessibilityLabel={t('common.loading')}
        color={colors.secondary}
        className="py-5"
      />
    );
  }
  if (query.isFetchNextPageError) {
    return (
      <Button
        label={t('common.loadMore')}
        variant="outline"
        size="small"
        className="mt-3 self-center"
        onPress={() => void query.fetchNextPage?.()}
      />
    );
  }
  return null;
}

/** A virtualized list with pull to refresh, paging, and loading, error, offline and empty states. */
export function QueryList<Item>({
  ref,
  query,
  items,
  skeleton,
  emptyState,
  onRefresh,
  ...listProps
}: QueryListProps<Item>): ReactNode {
  const defaultRef = useRef<FlashListRef<Item>>(null);
  const listRef = ref ?? defaultRef;
  useScrollToTop(listRef);
  const paddingBottom = useContentBottomPadding();
  const refreshControl = useRefreshControl(
    onRefresh ?? (() => query.refetch()),
  );

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetchingNextPage) {
      void query.fetchNextPage?.();
    }
  }

  return (
    <FlashList
      ref={listRef}
      data={items ?? []}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{paddingHorizontal: SCREEN_MARGIN, paddingBottom}}
      // With anchoring, a row that is added at the top stays out of view.
      maintainVisibleContentPosition={SCROLL_ANCHORING_OFF}
      CellRendererComponent={ListCell}
      refreshControl={refreshControl}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      ListEmptyComponent={
        query.data === undefined ? (
          <QueryFallback query={query} skeleton={skeleton} />
        ) : (
          emptyState
        )
      }
      ListFooterComponent={<PagingFooter query={query} />}
      {...listProps}
    />
  );
}
