import {createContext, use} from 'react';
import {useParams} from 'react-router';
import type {Schemas} from '../api/client.ts';

export type OrganizationScope = Schemas['Membership'] & {
  /** Active events, then archived ones. */
  events: Schemas['EventSettings'][];
};

export const OrganizationContext = createContext<OrganizationScope | null>(
  null,
);

export function useOrganization(): OrganizationScope {
  const organization = use(OrganizationContext);
  if (!organization) {
    throw new Error('useOrganization requires an OrganizationLayout ancestor.');
  }
  return organization;
}

export function usePermission(permission: Schemas['Permission']): boolean {
  return useOrganization().permissions.includes(permission);
}

/** The event in the URL, if the page belongs to one. */
export function useOptionalEvent(): Schemas['EventSettings'] | undefined {
  const {eventId} = useParams();
  return useOrganization().events.find(event => event.id === eventId);
}

export function useEvent(): Schemas['EventSettings'] {
  const event = useOptionalEvent();
  if (!event) {
    throw new Error("useEvent requires a page with scope 'event'.");
  }
  return event;
}

export function getOrganizationPath(organizationId: string, page = ''): string {
  return `/organizations/${organizationId}/${page}`;
}

export function getEventPath(
  organizationId: string,
  eventId: string,
  page = '',
): string {
  return getOrganizationPath(organizationId, `events/${eventId}/${page}`);
}
