import { computeLeaveBalance } from '../computeLeaveBalance';

const OLD_GRANT = {
  days: 10,
  expiresOn: '2026-12-31',
  grantedOn: '2026-01-01',
  id: 'old',
};
const NEW_GRANT = {
  days: 11,
  expiresOn: '2027-12-31',
  grantedOn: '2027-01-01',
  id: 'new',
};

it('does not charge leave from an expired grant to a new one', () => {
  const leaveTaken = Array.from({ length: 8 }, (_, index) => ({
    date: `2026-06-0${index + 1}`,
    days: 1,
    grantId: 'old',
  }));

  expect(
    computeLeaveBalance([OLD_GRANT, NEW_GRANT], leaveTaken, '2027-01-12'),
  ).toBe(11);
});

it('subtracts a booking for a future date', () => {
  const leaveTaken = [{ date: '2027-06-01', days: 0.5, grantId: 'new' }];

  expect(computeLeaveBalance([NEW_GRANT], leaveTaken, '2027-01-12')).toBe(10.5);
});

it.each([
  ['2025-12-31', 0],
  ['2026-01-01', 10],
  ['2026-12-31', 10],
  ['2027-01-01', 0],
])('gives a grant for 2026 a balance on %s of %d', (date, expected) => {
  expect(computeLeaveBalance([OLD_GRANT], [], date)).toBe(expected);
});
