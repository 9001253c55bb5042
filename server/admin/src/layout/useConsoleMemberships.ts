import {api} from '../api/client.ts';

/** The organizations in which the user's role opens the console. */
export function useConsoleMemberships() {
  return api.useQuery('get', '/memberships', undefined, {
    select: ({items}) =>
      items.filter(({permissions}) => permissions.includes('view_reports')),
  });
}
