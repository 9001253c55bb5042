import {
  buildDayOptions,
  buildScheduleRows,
  findCurrentRowIndex,
} from './schedule';

function createSession(startsAt: string, endsAt: string) {
  return {
    id: startsAt,
    title: 'Panel',
    startsAt: `${startsAt}:00-07:00`,
    endsAt: `${endsAt}:00-07:00`,
    ticketTypeIds: [],
  };
}

const rows = buildScheduleRows([
  createSession('2027-07-10T09:00', '2027-07-10T10:00'),
  createSession('2027-07-10T23:30', '2027-07-11T00:30'),
  createSession('2027-07-11T09:00', '2027-07-11T10:00'),
]);

it('groups sessions by their start date at the event', () => {
  expect(rows.map(({type, date}) => `${type} ${date}`)).toEqual([
    'day 2027-07-10',
    'session 2027-07-10',
    'session 2027-07-10',
    'day 2027-07-11',
    'session 2027-07-11',
  ]);
});

it('labels the days of one month without the month', () => {
  expect(buildDayOptions(rows)).toEqual([
    {value: '2027-07-10', label: 'Sat 10'},
    {value: '2027-07-11', label: 'Sun 11'},
  ]);
});

it('labels every day with its month when the schedule spans two months', () => {
  const twoMonthRows = buildScheduleRows([
    createSession('2027-07-31T09:00', '2027-07-31T10:00'),
    createSession('2027-08-01T09:00', '2027-08-01T10:00'),
  ]);

  expect(buildDayOptions(twoMonthRows).map(({label}) => label)).toEqual([
    'Sat, Jul 31',
    'Sun, Aug 1',
  ]);
});

it.each([
  ['the top before the event', '2027-07-09T12:00', 0],
  ['the running session', '2027-07-11T00:15', 2],
  ['the next session between two', '2027-07-10T12:00', 2],
  ['the next day overnight', '2027-07-11T03:00', 3],
  ['the top after the event', '2027-07-12T12:00', 0],
])('opens at %s', (_name, now, expectedIndex) => {
  expect(findCurrentRowIndex(rows, Date.parse(`${now}:00-07:00`))).toBe(
    expectedIndex,
  );
});
