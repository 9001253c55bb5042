import {expect, test} from 'vitest';
import {formatTimestamp} from '../../src/plugins/timestamps.ts';

test.each([
  ['2027-07-11T06:30Z', 'America/Los_Angeles', '2027-07-10T23:30:00-07:00'],
  ['2027-01-11T06:30Z', 'America/Los_Angeles', '2027-01-10T22:30:00-08:00'],
  ['2027-01-11T06:30Z', 'America/St_Johns', '2027-01-11T03:00:00-03:30'],
  ['2027-01-11T06:30Z', 'Asia/Kathmandu', '2027-01-11T12:15:00+05:45'],
  ['2027-01-11T06:30Z', 'UTC', '2027-01-11T06:30:00+00:00'],
])('%s in %s is sent as %s', (instant, timezone, expected) => {
  expect(formatTimestamp(new Date(instant), timezone)).toBe(expected);
});
