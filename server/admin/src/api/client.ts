import createFetchClient from 'openapi-fetch';
import createQueryHooks from 'openapi-react-query';
import {getSessionToken, setSessionToken} from '../auth/sessionToken.ts';
import {notifyError} from '../utils/notify.tsx';
import type {components, paths} from './generatedSchema.ts';

export type Schemas = components['schemas'];

const fetchClient = createFetchClient<paths>();

fetchClient.use({
  onRequest({request}) {
    const token = getSessionToken();
    if (token) {
      request.headers.set('authorization', `Bearer ${token}`);
    }
  },
  async onResponse({response}) {
    if (response.ok) {
      return;
    }
    // A proxy's error page is not a problem document.
    if (!response.headers.get('content-type')?.includes('problem+json')) {
      throw new Error(`Unexpected response with status ${response.status}.`);
    }
    const problem: Schemas['Problem'] = await response.clone().json();
    // Several requests can be refused together; the first one signs out.
    if (problem.code === 'unauthenticated' && getSessionToken()) {
      setSessionToken(null);
      notifyError(problem);
    }
  },
});

/** Typed TanStack Query hooks. A refused request's `error` is its problem document. */
export const api = createQueryHooks(fetchClient);
