import {useListTicketTypesQuery} from '../features/catalog/catalogApi';
import {usePollingOptions} from './usePollingOptions';
import {useWorkspace} from './useWorkspace';

const STOCK_POLLING_INTERVAL_MS = 30_000;

/** The selected event's ticket types. Each response also corrects the cart. */
export function useTicketTypes() {
  const {event} = useWorkspace();
  return useListTicketTypesQuery(
    {eventId: event.id},
    usePollingOptions(STOCK_POLLING_INTERVAL_MS),
  );
}
