import {
  IconCalendarEvent,
  IconCalendarTime,
  IconChartBar,
  IconCreditCard,
  IconDiscount,
  IconFileExport,
  IconFileImport,
  IconGiftCard,
  IconHistory,
  IconReceipt,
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
    path: 'reports',
    permission: 'view_reports',
    link: {label: 'Reports', icon: IconChartBar},
    Component: lazy(() => import('./reports/ReportsPage.tsx')),
  },
  {
    scope: 'event',
    path: 'orders',
    permission: 'view_reports',
    link: {label: 'Orders', icon: IconReceipt},
    Component: lazy(() => import('./orders/OrdersPage.tsx')),
  },
  {
    scope: 'event',
    path: 'orders/:orderId',
    permission: 'view_reports',
    Component: lazy(() => import('./orders/OrderPage.tsx')),
  },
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
    path: 'imports',
    permission: 'manage_settings',
    link: {label: 'Import', icon: IconFileImport},
    Component: lazy(() => import('./imports/ImportsPage.tsx')),
  },
  {
    scope: 'event',
    path: 'imports/:importId',
    permission: 'manage_settings',
    Component: lazy(() => import('./imports/ImportPage.tsx')),
  },
  {
    scope: 'event',
    path: 'export',
    permission: 'view_reports',
    link: {label: 'Export', icon: IconFileExport},
    Component: lazy(() => import('./exports/ExportPage.tsx')),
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
    path: 'vouchers',
    permission: 'view_reports',
    link: {label: 'Vouchers', icon: IconGiftCard},
    Component: lazy(() => import('./vouchers/VouchersPage.tsx')),
  },
  {
    scope: 'organization',
    path: 'audit-log',
    permission: 'view_reports',
    link: {label: 'Audit log', icon: IconHistory},
    Component: lazy(() => import('./audit/AuditLogPage.tsx')),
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
