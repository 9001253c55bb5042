import {useLocalStorage} from '@mantine/hooks';
import {useEffect} from 'react';
import {useOptionalEvent, useOrganization} from './scope.ts';

/** The event in the URL, or else the one that was opened last. */
export function useSelectedEvent() {
  const {organizationId, events} = useOrganization();
  const routeEvent = useOptionalEvent();
  const [lastEventId, setLastEventId] = useLocalStorage<string>({
    key: `foyer.lastEventId.${organizationId}`,
    getInitialValueInEffect: false,
    sync: false,
  });
  useEffect(() => {
    if (routeEvent) {
      setLastEventId(routeEvent.id);
    }
  }, [routeEvent, setLastEventId]);
  return routeEvent ?? events.find(({id}) => id === lastEventId) ?? events[0];
}
