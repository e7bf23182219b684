import { utils, write } from 'xlsx';

import { parseRoster } from '../parseRoster';

function buildError(line: number | null, messagePattern: RegExp) {
  return { line, message: expect.stringMatching(messagePattern) };
}

function buildRosterText(rowCount: number): string {
  const lines = Array.from(
    { length: rowCount },
    (_, index) => `${index},Person ${index}`,
  );
  return ['Code,Name', ...lines].join('\n');
}

describe('an unreadable file', () => {
  it.each([
    ['no text', ' \n,,\n', null, /empty/],
    [
      'no header',
      '\n47,Amara,Staff\n48,Tom,Chef',
      2,
      /no header row.*47,Amara/,
    ],
    [
      'an unclosed quote in the header',
      'Code,"Name\n1,Tom',
      1,
      /quote.*Code,"Name/,
    ],
    [
      'an unclosed quote in the title',
      '"Team\nCode,Name\n1,Tom',
      1,
      /quote.*Team/,
    ],
    ['only a header', 'Code,Name\n', 1, /nobody below the header/],
    [
      'no code column',
      'Team list\nName,Email\nAmara,',
      2,
      /no code column.*Name, Email/,
    ],
    ['half a name', 'Code,Surname\n47,Okafor', 1, /no full name column/],
    ['two name columns', 'Code,Name,Name\n47,Amara,Tom', 1, /two columns/],
    [
      'leave without expiry',
      'Code,Name,Leave days\n47,Amara,10',
      1,
      /no expiry column/,
    ],
    [
      'an unclosed quote',
      'Code,Name\n1,Tom\n2,"Amara\n3,Hana',
      3,
      /quote.*2,"Amara/,
    ],
    [
      'text after a quote',
      'Code,Name\n1,"Ochoa, Lalo" Jr\n2,"Hana"',
      2,
      /quote.*Lalo/,
    ],
  ])('is refused for %s', (_description, text, line, messagePattern) => {
    expect(parseRoster(text)).toEqual({
      errors: [buildError(line, messagePattern)],
      rows: [],
    });
  });

  it('names the first line that is not UTF-8', () => {
    const text = Buffer.from(
      'Code,Name\r\n1,Tom\r\n2,José',
      'latin1',
    ).toString();

    expect(parseRoster(text).errors).toEqual([
      buildError(3, /2,Jos.*CSV UTF-8/),
    ]);
  });

  it('recognises UTF-16', () => {
    const text = Buffer.from('\uFEFFCode\tName\n1\tTom', 'utf16le').toString();

    expect(parseRoster(text).errors).toEqual([
      buildError(null, /UTF-16.*CSV UTF-8/),
    ]);
  });

  it.each(['xlsx', 'xls', 'ods'] as const)(
    'recognises an %s workbook',
    (bookType) => {
      const workbook = utils.book_new();
      utils.book_append_sheet(workbook, utils.aoa_to_sheet([['Code', 'Name']]));
      const text = write(workbook, { bookType, type: 'buffer' }).toString();

      expect(parseRoster(text).errors).toEqual([
        buildError(null, /workbook.*CSV UTF-8/),
      ]);
    },
  );
});

describe('an invalid row', () => {
  it.each([
    ['no code', ',Amara,Bar', /Amara, Bar.*no code/],
    ['no name', '47,,Bar', /47, Bar.*no name/],
    [
      'an unquoted separator',
      '47,Ochoa, Lalo,Bar',
      /Ochoa, Lalo.*4 cells.*3 columns/,
    ],
    [
      'an unquoted separator before an empty cell',
      '47,Ochoa, Lalo,',
      /4 cells/,
    ],
    ['an omitted code cell', 'Amara,Bar', /Amara, Bar.*2 cells/],
    [
      'a duplicate code in another case',
      'e1,Amara,Bar',
      /Amara.*“e1”.*line 2.*Tom/,
    ],
    ['a code in scientific notation', '1.23E+11,Amara,Bar', /1\.23E\+11.*Text/],
    ['a formula error', '#N/A,Amara,Bar', /#N\/A.*spreadsheet error/],
    ['a long code', `${'7'.repeat(33)},Amara,Bar`, /up to 32 characters/],
    ['a long name', `47,${'a'.repeat(101)},Bar`, /up to 100 characters/],
    ['letters lost to a code page', '47,?ucja ?ak,Bar', /\?ucja.*CSV UTF-8/],
    ['a total', 'Total,40,', /“40” has no letters/],
    [
      'two stray quotes',
      '47,"Amara,Bar\n48,Lucía",Bar',
      /runs into the next row/,
    ],
  ])('is the only one left out for %s', (_description, row, messagePattern) => {
    expect(
      parseRoster(`Code,Name,Team\nE1,Tom,Bar\n${row}\nE2,Hana,Bar`),
    ).toEqual({
      errors: [buildError(3, messagePattern)],
      rows: [
        { code: 'E1', name: 'Tom' },
        { code: 'E2', name: 'Hana' },
      ],
    });
  });

  it('has its true line after a title, empty rows and quoted line breaks', () => {
    const text =
      'sep=,\r\nTeam list\r\n\r\nCode,Name,Notes\r\n1,Tom,"a\r\nb\nc"\r\n\r\n2,,';

    expect(parseRoster(text).errors).toEqual([buildError(9, /no name/)]);
  });
});

describe('limits', () => {
  it('accepts 5,000 rows', () => {
    expect(parseRoster(buildRosterText(5000)).rows).toHaveLength(5000);
  });

  it.each([5001, 100_000])('refuses %d rows', (rowCount) => {
    expect(parseRoster(buildRosterText(rowCount))).toEqual({
      errors: [buildError(null, /5,000 rows/)],
      rows: [],
    });
  });

  it('measures the size limit in bytes, not characters', () => {
    const text = `Code,Name,Notes\n1,Aoi,${'森'.repeat(700_000)}`;

    expect(parseRoster(text).errors).toEqual([buildError(null, /2 MB/)]);
  });
});
