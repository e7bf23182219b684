import { parsePunches } from '@test/builders/attendance';
import { buildPunchRequest } from '@test/punch/punches';

import { describeUnrecordedResult, listPunchNotices } from '../resultMessages';

it.each([
  ['2027-01-11', 'Already clocked in at 09:02 – record anyway?'],
  ['2027-01-12', 'Already clocked in at 09:02 on Monday – record anyway?'],
])('asks about a Monday clock-in on %s', (today, expectedHeadline) => {
  const [openPunch] = parsePunches('in 2027-01-11 09:02');
  const result = { openPunch, status: 'already_in', today };

  const { headline } = describeUnrecordedResult(
    buildPunchRequest('amara', 'in'),
    result,
    true,
  );

  expect(headline).toBe(expectedHeadline);
});

it('has no notice for an ordinary clock-in', () => {
  expect(
    listPunchNotices({
      punch: { clockChange: null, type: 'in' },
      summary: null,
    }),
  ).toEqual([]);
});

it('tells the employee about a changed clock', () => {
  const notices = listPunchNotices({
    punch: { clockChange: 'jump', type: 'in' },
    summary: null,
  });

  expect(notices).toEqual([expect.stringContaining('clock changed')]);
});
