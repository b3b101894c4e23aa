/** `useInfiniteQuery` options for an `{ items, nextCursor }` route; send `pageParam` as `cursor`. */
export const cursorPagination = {
  initialPageParam: null,
  getNextPageParam: page => page.nextCursor,
};

/** Flattens the data of an infinite query. */
export function selectPageItems(data) {
  return data.pages.flatMap(page => page.items);
}
