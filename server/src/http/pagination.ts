import {z} from 'zod';
import {createFieldError} from './problem.js';
import {createQueryNumberSchema, timestampSchema} from './schemas.js';

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

type SortKey = (string | number)[];

/** The sort key of a list that is ordered by a time, then by id. */
export const timeSortKeySchema = z.tuple([timestampSchema, z.uuid()]);

export const pageQuerySchema = z.object({
  limit: createQueryNumberSchema(z.int().min(1).max(200)).default(50),
  cursor: z.string().max(1000).optional(),
});

export type PageQuery = z.infer<typeof pageQuerySchema>;

export function createPageSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<{
  items: z.ZodArray<Item>;
  nextCursor: z.ZodNullable<z.ZodString>;
}> {
  return z.object({
    items: z.array(itemSchema),
    nextCursor: z.string().nullable(),
  });
}

export function encodeCursor(sortKey: SortKey): string {
  return Buffer.from(JSON.stringify(sortKey)).toString('base64url');
}

/** `rows` must be selected with `LIMIT limit + 1`; the extra row shows that a next page exists. */
export function createPage<Item>(
  rows: Item[],
  limit: number,
  getSortKey: (item: Item) => SortKey,
): Page<Item> {
  const items = rows.slice(0, limit);
  const lastItem = items.at(-1);
  if (rows.length <= limit || lastItem === undefined) {
    return {items, nextCursor: null};
  }
  return {items, nextCursor: encodeCursor(getSortKey(lastItem))};
}

/** Returns the sort key in `cursor`. A missing or empty cursor selects the first page and gives undefined. */
export function decodeCursor<Key>(
  cursor: string | undefined,
  sortKeySchema: z.ZodType<Key>,
): Key | undefined {
  if (!cursor) {
    return undefined;
  }
  try {
    return sortKeySchema.parse(
      JSON.parse(Buffer.from(cursor, 'base64url').toString()),
    );
  } catch {
    throw createFieldError({
      field: 'cursor',
      code: 'invalid',
      detail: `cursor must be a nextCursor of this list, received ${cursor}`,
    });
  }
}
