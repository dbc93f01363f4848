import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type {
  ListOrganizersResponse,
  Organizer,
  OrganizerType,
  ProvinceCount,
} from '../../services/api/generated';
import {
  listOrganizerProvincesOptions,
  listOrganizersInfiniteOptions,
} from '../../services/api/generated/@tanstack/react-query.gen';
import {CURSOR_PAGING, selectItems} from '../../services/api/paging';
import {useIsOnline} from '../device/useIsOnline';

export interface DirectoryFilter {
  type: OrganizerType | undefined;
  provinces: string[];
}

interface Directory {
  organizers: Organizer[];
  totalCount: number;
}

function selectDirectory(data: {pages: ListOrganizersResponse[]}): Directory {
  // An organizer that loses followers between two requests can be on both pages.
  const organizersById = new Map(
    selectItems(data).map(organizer => [organizer.id, organizer]),
  );
  return {
    organizers: [...organizersById.values()],
    totalCount: data.pages[0]?.totalCount ?? 0,
  };
}

export function useOrganizerDirectory(
  search: string,
  {type, provinces}: DirectoryFilter,
): UseInfiniteQueryResult<Directory> {
  const isOnline = useIsOnline();
  return useInfiniteQuery({
    ...listOrganizersInfiniteOptions({
      query: {search: search || undefined, type, province: provinces},
    }),
    ...CURSOR_PAGING,
    select: selectDirectory,
    // Offline, the previous filter's rows would stay on screen as if they matched.
    placeholderData: isOnline ? keepPreviousData : undefined,
  });
}

export function useProvinceCounts(): UseQueryResult<ProvinceCount[]> {
  return useQuery({
    ...listOrganizerProvincesOptions(),
    select: ({items}) => items,
  });
}
