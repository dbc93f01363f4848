import {
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import type {
  Language,
  ListNewsData,
  NewsItem,
  NewsSummary,
} from '../../services/api/generated';
import {
  getNewsItemOptions,
  listNewsInfiniteOptions,
  listNewsOptions,
} from '../../services/api/generated/@tanstack/react-query.gen';
import {CURSOR_PAGING, selectItems} from '../../services/api/paging';
import {getLanguage} from '../../services/translations';

export type NewsFilter = Pick<
  NonNullable<ListNewsData['query']>,
  'kind' | 'organizerId'
>;

function useReaderLanguage(): Language {
  // Subscribes the caller to language changes.
  useTranslation();
  return getLanguage();
}

export function useNewsList(
  filter: NewsFilter,
): UseInfiniteQueryResult<NewsSummary[]> {
  const language = useReaderLanguage();
  return useInfiniteQuery({
    ...listNewsInfiniteOptions({query: {...filter, language}}),
    ...CURSOR_PAGING,
    select: selectItems,
  });
}

export function useLatestNews(
  limit: number,
  filter?: NewsFilter,
): UseQueryResult<NewsSummary[]> {
  const language = useReaderLanguage();
  return useQuery({
    ...listNewsOptions({query: {...filter, language, limit}}),
    select: ({items}) => items,
  });
}

export function useNewsItem(newsId: string): UseQueryResult<NewsItem> {
  const language = useReaderLanguage();
  return useQuery(getNewsItemOptions({path: {id: newsId}, query: {language}}));
}
