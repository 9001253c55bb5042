/** The `infiniteQueryOptions` of a list route. The generator has no infinite queries. */
export const cursorPagination = {
  initialPageParam: null,
  getNextPageParam: (page: {nextCursor: string | null}) => page.nextCursor,
};
