/** `useInfiniteQuery` options for an `{ items, nextCursor }` route; send `pageParam` as `cursor`. */
export const cursorPagination = {
  initialPageParam: null,
  getNextPageParam: page => page.nextCursor,
};

/** Flattens the data of an infinite query. */
export function selectPageItems(data) {
  return data.pages.flatMap(page => page.items);
}

/** Returns the items of any cached list: an array, one page or an infinite query's pages. */
export function getListItems(data) {
  const pages = data?.pages ?? [data];
  return pages.flatMap(page => (Array.isArray(page) ? page : (page?.items ?? [])));
}
