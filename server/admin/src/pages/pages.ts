import {
  IconCalendarEvent,
  IconCalendarTime,
  IconCreditCard,
  IconDiscount,
  IconSettings,
  IconTicket,
  IconUsers,
  IconUserStar,
  type Icon,
} from '@tabler/icons-react';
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
    scope: 'event',
    path: 'ticket-types',
    permission: 'manage_settings',
    link: {label: 'Ticket types', icon: IconTicket},
    Component: lazy(() => import('./ticketTypes/TicketTypesPage.tsx')),
  },
  {
    scope: 'event',
    path: 'guests',
    permission: 'manage_settings',
    link: {label: 'Guests', icon: IconUserStar},
    Component: lazy(() => import('./guests/GuestsPage.tsx')),
  },
  {
    scope: 'event',
    path: 'schedule',
    permission: 'manage_settings',
    link: {label: 'Schedule', icon: IconCalendarTime},
    Component: lazy(() => import('./schedule/SchedulePage.tsx')),
  },
  {
    scope: 'event',
    path: 'promo-codes',
    permission: 'manage_settings',
    link: {label: 'Promo codes', icon: IconDiscount},
    Component: lazy(() => import('./promoCodes/PromoCodesPage.tsx')),
  },
  {
    scope: 'event',
    path: 'settings',
    permission: 'manage_settings',
    link: {label: 'Settings', icon: IconSettings},
    Component: lazy(() => import('./events/EventSettingsPage.tsx')),
  },
  {
    scope: 'organization',
    path: 'events',
    permission: 'view_reports',
    link: {label: 'Events', icon: IconCalendarEvent},
    Component: lazy(() => import('./events/EventsPage.tsx')),
  },
  {
    scope: 'organization',
    path: 'new-event',
    permission: 'manage_settings',
    Component: lazy(() => import('./events/NewEventPage.tsx')),
  },
  {
    scope: 'organization',
    path: 'staff',
    permission: 'manage_settings',
    link: {label: 'Staff', icon: IconUsers},
    Component: lazy(() => import('./staff/StaffPage.tsx')),
  },
  {
    scope: 'organization',
    path: 'processors',
    permission: 'manage_settings',
    link: {label: 'Processors', icon: IconCreditCard},
    Component: lazy(
      () => import('./processorAccounts/ProcessorAccountsPage.tsx'),
    ),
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
