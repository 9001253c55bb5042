import type {
  Event,
  EventListItem,
  Guest,
  Membership,
  Session,
  TicketType,
  User,
} from '../../src/api/generatedApi';

export const user: User = {id: 'user-1', email: 'dana.kim@example.com'};

export const membership: Membership = {
  organizationId: 'organization-1',
  organizationName: 'Nova Live Events',
  currency: 'USD',
  role: 'full_admin',
  permissions: [
    'check_in',
    'sell',
    'request_refund',
    'exchange',
    'approve_refund',
    'undo_check_in',
    'view_reports',
    'manage_settings',
  ],
};

export const event: Event = {
  id: 'event-1',
  name: 'Nova Comic Con',
  timezone: 'America/Los_Angeles',
  currentTime: '2027-07-10T09:41:00-07:00',
  currency: 'USD',
  psp: 'stripe',
  acceptPromos: true,
  refundNeedsApproval: false,
  autoCheckin: false,
  isArchived: false,
};

export const weekendPass: TicketType = {
  id: 'weekend-pass',
  name: 'Weekend Pass',
  category: 'Admission',
  priceCents: 12000,
  remainingCount: 412,
  requiresHolder: false,
  hasWaiver: false,
};

export const photoOp: TicketType = {
  id: 'photo-op',
  name: 'Photo Op: Mara Quill',
  category: 'Photo ops',
  priceCents: 6500,
  remainingCount: 2,
  requiresHolder: true,
  hasWaiver: false,
};

export const vipPass: TicketType = {
  ...weekendPass,
  id: 'vip-pass',
  name: 'VIP All Access',
  priceCents: 39500,
  remainingCount: 0,
};

export const ticketTypes = [weekendPass, photoOp, vipPass];

export const events: EventListItem[] = [
  {id: event.id, name: event.name, ticketTypeCount: ticketTypes.length},
  {id: 'event-2', name: 'Winter Gala', ticketTypeCount: 0},
];

export const guest: Guest = {
  id: 'guest-1',
  name: 'Mara Quill',
  photoUrl: null,
  ticketTypeIds: [photoOp.id, vipPass.id],
};

export const session: Session = {
  id: 'session-1',
  title: 'Opening Ceremony',
  startsAt: '2027-07-10T09:30:00-07:00',
  endsAt: '2027-07-10T10:30:00-07:00',
  ticketTypeIds: [weekendPass.id],
};
