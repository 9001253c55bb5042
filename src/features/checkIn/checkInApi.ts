import {
  generatedApi,
  type SearchTicketsApiResponse,
} from '../../api/generatedApi';

export const checkInApi = generatedApi
  .enhanceEndpoints({
    endpoints: {
      checkInTicket: {
        invalidatesTags: result => (result?.ticket ? ['Order', 'Ticket'] : []),
      },
      getCheckInCounts: {providesTags: ['Ticket']},
    },
  })
  .injectEndpoints({
    endpoints: build => ({
      // The generator has no infinite queries.
      searchTicketPages: build.infiniteQuery<
        SearchTicketsApiResponse,
        {eventId: string; query: string},
        string | null
      >({
        infiniteQueryOptions: {
          initialPageParam: null,
          getNextPageParam: page => page.nextCursor,
        },
        query: ({queryArg: {eventId, query}, pageParam: cursor}) => ({
          url: `/events/${eventId}/tickets`,
          params: {query, cursor},
        }),
        providesTags: ['Ticket'],
        // Other doors check tickets in, so a repeated search asks the server again.
        keepUnusedDataFor: 0,
      }),
    }),
  });

export const {
  useCheckInTicketMutation,
  useGetCheckInCountsQuery,
  useSearchTicketPagesInfiniteQuery,
} = checkInApi;
