import {
  generatedApi,
  type ListRefundsApiResponse,
  type Refund,
} from '../../api/generatedApi';
import {cursorPagination} from '../../api/pagination';

/** Everything that a refund or an exchange can change. A refused request invalidates it too. */
export const AFTER_SALE_TAGS = [
  'Order',
  'Refund',
  'Summary',
  'Ticket',
  'TicketType',
  'Voucher',
] as const;

export const refundsApi = generatedApi
  .enhanceEndpoints({
    endpoints: {
      getOrderRefunds: {providesTags: ['Order']},
      getRefundQuote: {providesTags: ['Order'], keepUnusedDataFor: 0},
      getRefund: {providesTags: ['Refund']},
      getApprovalCount: {providesTags: ['Refund']},
      createRefund: {invalidatesTags: AFTER_SALE_TAGS},
      approveRefund: {invalidatesTags: AFTER_SALE_TAGS},
      denyRefund: {invalidatesTags: AFTER_SALE_TAGS},
      retryRefund: {invalidatesTags: AFTER_SALE_TAGS},
      sendVoucherEmail: {invalidatesTags: ['Order']},
    },
  })
  .injectEndpoints({
    endpoints: build => ({
      listApprovalPages: build.infiniteQuery<
        ListRefundsApiResponse,
        {eventId: string},
        string | null
      >({
        infiniteQueryOptions: cursorPagination,
        query: ({queryArg: {eventId}, pageParam: cursor}) => ({
          url: `/events/${eventId}/refunds`,
          params: {cursor},
        }),
        providesTags: ['Refund'],
        keepUnusedDataFor: 0,
      }),
    }),
  });

/** Caches `refund` as the result of `getRefund`. */
export function cacheRefund(refund: Refund) {
  return refundsApi.util.upsertQueryEntries([
    {endpointName: 'getRefund', arg: {refundId: refund.id}, value: refund},
  ]);
}

export const {
  useApproveRefundMutation,
  useCreateRefundMutation,
  useDenyRefundMutation,
  useGetApprovalCountQuery,
  useGetOrderRefundsQuery,
  useGetRefundQuery,
  useGetRefundQuoteQuery,
  useListApprovalPagesInfiniteQuery,
  useRetryRefundMutation,
  useSendVoucherEmailMutation,
} = refundsApi;
