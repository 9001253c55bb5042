import {
  generatedApi,
  type SearchTicketsApiResponse,
} from '../../api/generatedApi';
import {cursorPagination} from '../../api/pagination';

const checkInApi = generatedApi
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
      searchTicketPages: build.infiniteQuery<
        SearchTicketsApiResponse,
        {eventId: string; query: string},
        string | null
      >({
        infiniteQueryOptions: cursorPagination,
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
  useLazySearchTicketsQuery,
  useSearchTicketPagesInfiniteQuery,
} = checkInApi;
