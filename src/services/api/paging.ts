export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

const MAX_PAGE_SIZE = 200;

/** Completes the generated options of an infinite query. The server reads an empty cursor as the first page. */
export const CURSOR_PAGING = {
  initialPageParam: '',
  getNextPageParam: (page: Page<unknown>): string | null => page.nextCursor,
};

/** Fetches a whole list as one page, for a user's own records that must be complete offline. */
export async function fetchAllPages<Item>(
  fetchPage: (query: {
    cursor: string;
    limit: number;
  }) => Promise<{data: Page<Item>}>,
): Promise<Page<Item>> {
  const items: Item[] = [];
  let cursor: string | null = '';
  while (cursor !== null) {
    const {data}: {data: Page<Item>} = await fetchPage({
      cursor,
      limit: MAX_PAGE_SIZE,
    });
    items.push(...data.items);
    cursor = data.nextCursor;
  }
  return {items, nextCursor: null};
}

/** A `select` function that gives an infinite query's items as one array. */
export function selectItems<Item>({pages}: {pages: Page<Item>[]}): Item[] {
  return pages.flatMap(page => page.items);
}
