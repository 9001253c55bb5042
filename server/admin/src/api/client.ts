import createFetchClient from 'openapi-fetch';
import createQueryHooks from 'openapi-react-query';
import {getAuthSession, setAuthSession} from '../auth/authSession.ts';
import type {components, paths} from './generatedSchema.ts';

export type Schemas = components['schemas'];

const fetchClient = createFetchClient<paths>();

fetchClient.use({
  onRequest({request}) {
    const token = getAuthSession()?.token;
    if (token) {
      request.headers.set('authorization', `Bearer ${token}`);
    }
  },
  async onResponse({request, response}) {
    if (response.ok) {
      return;
    }
    // A proxy's error page is not a problem document.
    if (!response.headers.get('content-type')?.includes('problem+json')) {
      throw new Error(`Unexpected response with status ${response.status}.`);
    }
    const problem: Schemas['Problem'] = await response.clone().json();
    const session = getAuthSession();
    // A slow refusal of an earlier token must not end the current session.
    if (
      problem.code === 'unauthenticated' &&
      session &&
      request.headers.get('authorization') === `Bearer ${session.token}`
    ) {
      setAuthSession({...session, token: null});
    }
  },
});

/** Typed TanStack Query hooks. A refused request's `error` is its problem document. */
export const api = createQueryHooks(fetchClient);
