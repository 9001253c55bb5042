import {generatedApi} from '../../api/generatedApi';
import {AFTER_SALE_TAGS} from '../refunds/refundsApi';

const exchangesApi = generatedApi.enhanceEndpoints({
  endpoints: {
    getExchange: {providesTags: ['Order']},
    getExchangeQuote: {providesTags: ['Order'], keepUnusedDataFor: 0},
    listOrderExchanges: {providesTags: ['Order']},
    createExchange: {invalidatesTags: AFTER_SALE_TAGS},
    cancelExchange: {invalidatesTags: AFTER_SALE_TAGS},
  },
});

export const {
  useCancelExchangeMutation,
  useCreateExchangeMutation,
  useGetExchangeQuery,
  useGetExchangeQuoteQuery,
  useListOrderExchangesQuery,
} = exchangesApi;
