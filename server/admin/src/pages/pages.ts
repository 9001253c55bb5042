import {IconCalendarEvent, type Icon} from '@tabler/icons-react';
import {lazy, type ComponentType} from 'react';
import type {Schemas} from '../api/client.ts';

export interface ConsolePage {
  scope: 'event' | 'organization';
  /** Relative to the event's or the organization's path. */
  path: string;
  permission: Schemas['Permission'];
  /** The page's entry in the sidebar, if it has one. */
  link?: {label: string; icon: Icon};
  Component: ComponentType;
}

/** In sidebar order. A scope opens on its first permitted page. */
export const PAGES: ConsolePage[] = [
  {
    scope: 'organization',
    path: 'events',
    permission: 'view_reports',
    link: {label: 'Events', icon: IconCalendarEvent},
    Component: lazy(() => import('./events/EventsPage.tsx')),
  },
];

export function listPermittedPages(
  scope: ConsolePage['scope'],
  permissions: Schemas['Permission'][],
): ConsolePage[] {
  return PAGES.filter(
    page => page.scope === scope && permissions.includes(page.permission),
  );
}
