import {formatEventDateTime, formatEventTime} from './eventTime';

const LOS_ANGELES_SALE = '2027-07-10T23:30:00.750-07:00';

it('shows the wall-clock time at the event', () => {
  expect(formatEventTime(LOS_ANGELES_SALE)).toBe('11:30\u00A0PM');
});

it('says "Today" until midnight at the event', () => {
  expect(
    formatEventDateTime(LOS_ANGELES_SALE, Date.parse('2027-07-11T06:59:59Z')),
  ).toBe('Today 11:30\u00A0PM');
});

it('shows the date from midnight at the event', () => {
  expect(
    formatEventDateTime(LOS_ANGELES_SALE, Date.parse('2027-07-11T07:00:00Z')),
  ).toBe('Jul 10, 11:30\u00A0PM');
});

it('handles an offset that is not a whole hour', () => {
  expect(
    formatEventDateTime(
      '2027-07-11T00:10:00+05:45',
      Date.parse('2027-07-10T18:30:00Z'),
    ),
  ).toBe('Today 12:10\u00A0AM');
});
