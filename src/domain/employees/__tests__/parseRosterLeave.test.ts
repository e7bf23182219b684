import { parseRoster } from '../parseRoster';
import { readRoster } from '../roster/readRoster';

/** Each of `leaveCells` is `days;expiry`. */
function buildRosterText(...leaveCells: string[]): string {
  const lines = leaveCells.map((cells, index) => `${index + 1};Amara;${cells}`);
  return ['Code;Name;Leave days;Leave expiry', ...lines].join('\n');
}

function listMessages(text: string): string[] {
  return parseRoster(text).errors.map(({ message }) => message);
}

describe('leave days', () => {
  it.each(['12.5', '12,5', '12.50', '12.5 days'])('reads %s', (daysText) => {
    const { rows } = parseRoster(buildRosterText(`${daysText};2027-03-31`));

    expect(rows[0].leave).toEqual({ days: 12.5, expiresOn: '2027-03-31' });
  });

  it.each(['', '0', '0,0', '-', 'n/a'])(
    'grants nothing for "%s"',
    (daysText) => {
      const { rows } = parseRoster(
        buildRosterText(`${daysText};2027-03-31`, '5;2027-03-31'),
      );

      expect(rows[0]).toStrictEqual({ code: '1', name: 'Amara' });
    },
  );

  it.each(['2.3', '-1', '366', 'ten'])('refuses %s', (daysText) => {
    expect(listMessages(buildRosterText(`${daysText};2027-03-31`))).toEqual([
      expect.stringContaining(`“${daysText}”`),
    ]);
  });

  it('does not read a balance in hours as days', () => {
    const { rows } = parseRoster(
      'Code,Name,PTO balance (hours),Expiry\n1,Amara,80,2027-03-31',
    );

    expect(rows).toStrictEqual([{ code: '1', name: 'Amara' }]);
  });

  it('needs an expiry date', () => {
    expect(listMessages(buildRosterText('10;'))).toEqual([
      expect.stringContaining('no expiry date'),
    ]);
  });
});

describe('expiry dates', () => {
  it.each([
    '2027-03-31',
    '2027/3/31',
    '20270331',
    '2027年3月31日',
    '2027-03-31T00:00:00Z',
    '31/03/2027',
    '31.3.27',
    '3/31/2027 12:00:00 AM',
    '31-Mar-27',
    '31st of March 2027',
    '2027-Mar-31',
    'Wednesday, March 31, 2027',
    '46477',
  ])('reads %s', (dateText) => {
    const { rows } = parseRoster(buildRosterText(`10;${dateText}`));

    expect(rows[0].leave?.expiresOn).toBe('2027-03-31');
  });

  it.each([
    '2027-02-30',
    '31/31/2027',
    'March 2027',
    '31/03',
    '31/03/202',
    '2027',
    'never',
  ])('refuses %s', (dateText) => {
    expect(listMessages(buildRosterText(`10;${dateText}`))).toEqual([
      expect.stringContaining(`“${dateText}” isn’t a date`),
    ]);
  });

  it('gives both meanings of an ambiguous date', () => {
    expect(listMessages(buildRosterText('10;01/04/2027'))).toEqual([
      expect.stringMatching(/01\/04\/2027.*1 Apr 2027 or 4 Jan 2027/),
    ]);
  });

  it('accepts a date that is the same in both orders', () => {
    expect(listMessages(buildRosterText('10;04/04/2027'))).toEqual([]);
  });

  it.each([
    ['31/03/2027', '2027-04-01'],
    ['03/31/2027', '2027-01-04'],
  ])('takes the order of the column from %s', (otherDateText, expectedDate) => {
    const { rows } = parseRoster(
      buildRosterText('10;01/04/2027', `10;${otherDateText}`),
    );

    expect(rows[0].leave?.expiresOn).toBe(expectedDate);
  });

  it('takes no order from a column that mixes both', () => {
    const text = buildRosterText(
      '10;01/04/2027',
      '10;31/03/2027',
      '10;03/31/2027',
    );

    expect(listMessages(text)).toEqual([expect.stringContaining('ambiguous')]);
  });

  it('applies the order that the user chose', () => {
    const { entries } = readRoster(
      buildRosterText('10;01/04/2027'),
      'monthFirst',
    );

    expect(entries[0].row.leave?.expiresOn).toBe('2027-01-04');
  });
});

it('reads a "Leave remaining" column', () => {
  const { rows } = parseRoster(
    'Code,Name,Leave remaining,Expires\n1,Ana,5,2027-12-31',
  );

  expect(rows).toMatchObject([{ leave: { days: 5 } }]);
});

it('refuses leave expiry dates without a recognised column of days', () => {
  const { errors } = parseRoster(
    'Code,Name,Days,Leave expiry\n1,Ana,5,2027-12-31',
  );

  expect(errors[0].message).toContain('no leave days column');
});
