import {Type} from 'typebox';

export const PAGE_SIZE = 30;

/** A cursor over one descending integer key. */
export const IntegerCursor = Type.String({pattern: '^[0-9]{1,15}$'});

export interface PageOf<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** `rows` comes from a query limited to `pageSize + 1` rows. */
export function createPage<Row>(
  rows: Row[],
  getCursor: (row: Row) => string | number,
  pageSize = PAGE_SIZE,
): PageOf<Row> {
  const items = rows.slice(0, pageSize);
  const lastItem = items.at(-1);
  const hasNextPage = lastItem !== undefined && rows.length > pageSize;
  return {items, nextCursor: hasNextPage ? String(getCursor(lastItem)) : null};
}

export function createSinglePage<Item>(items: Item[]): PageOf<Item> {
  return {items, nextCursor: null};
}
