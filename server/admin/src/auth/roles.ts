import type {Schemas} from '../api/client.ts';

export const ROLES: Record<
  Schemas['Role'],
  {label: string; description: string}
> = {
  ticket_taker: {
    label: 'Ticket Taker',
    description: 'Checks tickets in and looks them up. Sees no amounts.',
  },
  box_office: {
    label: 'Box Office',
    description: 'Sells, checks in, exchanges and requests refunds.',
  },
  supervisor: {
    label: 'Box Office Supervisor',
    description: 'Does all that Box Office does, and approves refunds.',
  },
  operations: {
    label: 'Operations',
    description: 'Sells, checks in, approves refunds and reads reports.',
  },
  full_admin: {
    label: 'Full Admin',
    description: 'Does everything, including settings, staff and imports.',
  },
};
