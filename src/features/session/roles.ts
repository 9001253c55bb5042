import type {Role} from '../../api/generatedApi';

export const ROLE_LABELS: Record<Role, string> = {
  ticket_taker: 'Ticket Taker',
  box_office: 'Box Office',
  supervisor: 'Box Office Supervisor',
  operations: 'Operations',
  full_admin: 'Full Admin',
};
