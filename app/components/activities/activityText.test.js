import { countdownText, spanText } from './activityText';

const inTokyo = {
  status: 'open',
  start: '2027-03-05T08:00:00+09:00',
  end: '2027-03-05T10:30:00+09:00',
};

test('times are shown as the wall time of the place', () => {
  expect(spanText(inTokyo)).toBe('Fri 5 Mar, 08:00 – 10:30');
  expect(spanText({ ...inTokyo, end: '2027-03-08T01:00:00+09:00' })).toBe('5 Mar – 8 Mar 2027');
});

test.each([
  ['2027-03-01T00:00:00Z', '4 days'],
  ['2027-03-04T14:59:00Z', 'Tomorrow'],
  ['2027-03-04T15:00:00Z', 'Today'],
  ['2027-03-04T23:00:00Z', 'On now'],
])('the countdown at %s follows the calendar of the place', (now, expected) => {
  expect(countdownText(inTokyo, Date.parse(now))).toBe(expected);
});
