import type {CheckIn} from '../../api/generatedApi';
import {
  formatEventDate,
  formatEventTime,
  isEventToday,
} from '../../utils/eventTime';

export interface ResultDescription {
  tone: 'success' | 'warning' | 'danger';
  title: string;
  subtitle: string;
}

function describeRepeatScan({
  checkedInAt,
  checkedInBy,
}: CheckIn): ResultDescription {
  const time = checkedInAt && ` at ${formatEventTime(checkedInAt, 'HH:mm')}`;
  const date =
    checkedInAt &&
    !isEventToday(checkedInAt) &&
    `on ${formatEventDate(checkedInAt, 'EEE, MMM d')}`;
  return {
    tone: 'warning',
    title: `Already checked in${time ?? ''}`,
    subtitle: [date, checkedInBy && `by ${checkedInBy}`]
      .filter(Boolean)
      .join(' '),
  };
}

export function describeCheckIn(checkIn: CheckIn): ResultDescription {
  switch (checkIn.result) {
    case 'valid':
      return {tone: 'success', title: 'Checked in', subtitle: 'Welcome in'};
    case 'already_checked_in':
      return describeRepeatScan(checkIn);
    case 'refunded':
      return {tone: 'danger', title: 'Refunded', subtitle: 'Do not admit'};
    case 'exchanged':
      return {
        tone: 'danger',
        title: 'Exchanged',
        subtitle: 'Ask for the new ticket',
      };
    case 'wrong_event':
      return {
        tone: 'danger',
        title: 'Wrong event',
        subtitle: checkIn.ticket
          ? `This ticket is for ${checkIn.ticket.eventName}`
          : 'Do not admit',
      };
    case 'not_found':
      return {
        tone: 'danger',
        title: 'Invalid ticket',
        subtitle: 'Do not admit',
      };
  }
}
