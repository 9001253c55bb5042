import {generatedApi} from '../../api/generatedApi';

export const checkoutApi = generatedApi.enhanceEndpoints({
  endpoints: {
    getQuote: {providesTags: ['Quote'], keepUnusedDataFor: 0},
    sendReceiptEmail: {invalidatesTags: ['Order']},
  },
});

export const {useGetQuoteQuery, useSendReceiptEmailMutation} = checkoutApi;
