import type {Role} from '../modules/auth/permissions.ts';

const LOCALE = 'en-US';
const PPM_PER_PERCENT = 10_000;

export const ROLE_LABELS: Record<Role, string> = {
  box_office: 'Box Office',
  supervisor: 'Box Office Supervisor',
  ticket_taker: 'Ticket Taker',
  operations: 'Operations',
  full_admin: 'Full Admin',
};

export function formatMoney(amountCents: number, currency: string): string {
  return new Intl.NumberFormat(LOCALE, {
    style: 'currency',
    currency,
    minimumFractionDigits: 2,
  })
    .format(amountCents / 100)
    .replace('-', '−');
}

/** Formats 88750 as "8.875%". */
export function formatRate(ratePpm: number): string {
  return `${ratePpm / PPM_PER_PERCENT}%`;
}

/** For example "Jul 10, 2027, 11:30 PM PDT". */
export function formatEventTime(date: Date, timeZone: string): string {
  return date.toLocaleString(LOCALE, {
    timeZone,
    year: 'numeric',
    month: 'short',
    day: 'numeric',
    hour: 'numeric',
    minute: '2-digit',
    timeZoneName: 'short',
  });
}
