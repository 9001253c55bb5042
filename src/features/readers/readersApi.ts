import {generatedApi} from '../../api/generatedApi';

const readersApi = generatedApi.enhanceEndpoints({
  endpoints: {
    listReaders: {providesTags: ['Reader']},
    selectReader: {invalidatesTags: ['Reader']},
  },
});

export const {useListReadersQuery, useSelectReaderMutation} = readersApi;
