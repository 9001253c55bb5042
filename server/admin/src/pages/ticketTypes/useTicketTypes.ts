import {api} from '../../api/client.ts';
import {useEvent} from '../../layout/scope.ts';

/** Ticket types on sale, then archived ones. */
export function useTicketTypes() {
  return api.useQuery('get', '/events/{eventId}/settings/ticket-types', {
    params: {path: {eventId: useEvent().id}},
  });
}
