import {generatedApi} from '../../api/generatedApi';

export const {useGetVoucherQuery} = generatedApi.enhanceEndpoints({
  endpoints: {getVoucher: {providesTags: ['Voucher']}},
});
