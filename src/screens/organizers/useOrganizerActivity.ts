import type {UseInfiniteQueryResult} from '@tanstack/react-query';
import type {FeedPost} from '../../hooks/feed/feedPost';
import {usePosts} from '../../hooks/feed/usePosts';
import {useNewsList} from '../../hooks/news/useNews';
import {useRaces} from '../../hooks/races/useRaces';
import type {NewsSummary, Race} from '../../services/api/generated';

export const ACTIVITY_TABS = ['races', 'posts', 'news'] as const;

export type ActivityTab = (typeof ACTIVITY_TABS)[number];

export type ActivityRow =
  | {tab: 'races'; record: Race}
  | {tab: 'posts'; record: FeedPost}
  | {tab: 'news'; record: NewsSummary};

/** Lists live races first and omits drafts, which the server includes for their owner. */
function listPublicRaces(races: Race[]): Race[] {
  return [
    ...races.filter(({status}) => status === 'live'),
    ...races.filter(({status}) => status !== 'live' && status !== 'draft'),
  ];
}

/** Returns the rows of `tab`. All tabs load together, so each is ready when it is chosen and is cached for offline use. */
export function useOrganizerActivity(
  organizerId: string,
  tab: ActivityTab,
): {query: UseInfiniteQueryResult; rows: ActivityRow[]} {
  const racesQuery = useRaces({organizerId});
  const {posts, query: postsQuery} = usePosts({organizerId});
  const newsQuery = useNewsList({organizerId});
  switch (tab) {
    case 'races':
      return {
        query: racesQuery,
        rows: listPublicRaces(racesQuery.data ?? []).map(record => ({
          tab,
          record,
        })),
      };
    case 'posts':
      return {query: postsQuery, rows: posts.map(record => ({tab, record}))};
    case 'news':
      return {
        query: newsQuery,
        rows: (newsQuery.data ?? []).map(record => ({tab, record})),
      };
  }
}
