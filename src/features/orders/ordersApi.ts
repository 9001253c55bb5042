import {
  generatedApi,
  type SearchOrdersApiArg,
  type SearchOrdersApiResponse,
} from '../../api/generatedApi';
import {cursorPagination} from '../../api/pagination';

const ordersApi = generatedApi
  .enhanceEndpoints({
    endpoints: {
      cancelOrder: {invalidatesTags: ['Order', 'TicketType', 'Voucher']},
      getOrder: {providesTags: ['Order']},
      listOrderHistory: {providesTags: ['Order']},
      sendWaiverEmail: {invalidatesTags: ['Order']},
      undoCheckIn: {invalidatesTags: ['Order', 'Ticket']},
    },
  })
  .injectEndpoints({
    endpoints: build => ({
      searchOrderPages: build.infiniteQuery<
        SearchOrdersApiResponse,
        Omit<SearchOrdersApiArg, 'cursor'>,
        string | null
      >({
        infiniteQueryOptions: cursorPagination,
        query: ({queryArg: {eventId, query}, pageParam: cursor}) => ({
          url: `/events/${eventId}/orders`,
          params: {query, cursor},
        }),
        providesTags: ['Order'],
      }),
    }),
  });

export const {
  useCancelOrderMutation,
  useGetOrderQuery,
  useListOrderHistoryQuery,
  useSearchOrderPagesInfiniteQuery,
  useSendWaiverEmailMutation,
  useUndoCheckInMutation,
} = ordersApi;
