import {generatedApi} from '../../api/generatedApi';

export const sessionApi = generatedApi
  .enhanceEndpoints({
    endpoints: {listMemberships: {providesTags: ['Membership']}},
  })
  .injectEndpoints({
    endpoints: build => ({
      // The generated `signOut` reads the store's token, which is already gone by then.
      revokeToken: build.mutation<void, string | null>({
        query: token => ({
          url: '/auth/sign-out',
          method: 'POST',
          headers: {Authorization: `Bearer ${token}`},
        }),
      }),
    }),
  });

export const {
  useGetCurrentUserQuery,
  useListMembershipsQuery,
  useRequestSignInCodeMutation,
  useSignInMutation,
} = sessionApi;
