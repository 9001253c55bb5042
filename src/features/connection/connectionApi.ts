import {generatedApi} from '../../api/generatedApi';

export const {useLazyGetHealthQuery} = generatedApi;
