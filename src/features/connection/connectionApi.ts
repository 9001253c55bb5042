import {generatedApi} from '../../api/generatedApi';

export const {useGetHealthQuery, useLazyGetHealthQuery} = generatedApi;
