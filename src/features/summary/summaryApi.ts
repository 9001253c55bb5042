import {generatedApi} from '../../api/generatedApi';

export const {useGetSummaryQuery} = generatedApi.enhanceEndpoints({
  endpoints: {getSummary: {providesTags: ['Summary']}},
});
