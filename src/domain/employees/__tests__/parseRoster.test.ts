import { parseRoster } from '../parseRoster';

const AMARA = { code: '0047', name: 'Amara Okafor' };
const LUCJA = { code: '47', name: 'Łucja Żak' };

describe('the form of the text', () => {
  it.each([
    ['commas', 'Code,Name\n0047,Amara Okafor\n47,Łucja Żak'],
    ['semicolons', 'Code;Name\n0047;Amara Okafor\n47;Łucja Żak\n'],
    ['pasted cells', 'Code\tName\n0047\tAmara Okafor\n47\tŁucja Żak\n'],
    ['vertical bars', 'Code|Name\n0047|Amara Okafor\n47|Łucja Żak'],
    ['a sep= line', 'sep=;\nCode;Name\n0047;Amara Okafor\n47;Łucja Żak'],
    ['a byte-order mark', '\uFEFF"Code",Name\n0047,Amara Okafor\n47,Łucja Żak'],
    ['mixed line endings', 'Code,Name\r\n0047,Amara Okafor\r47,Łucja Żak\n'],
    [
      'a title',
      'Staff\nHarbour Dental, Leeds, 2027\n\nCode;Name\n0047;Amara Okafor\n47;Łucja Żak',
    ],
    ['empty rows', '\nCode,Name\n,\n0047,Amara Okafor\n  \n47,Łucja Żak\n,\n'],
    ['empty columns', ',Code,,Name,\n,0047,,Amara Okafor,\n,47,,Łucja Żak,'],
    [
      'extra columns',
      'Team,Name,Email,Code\nBar,Amara Okafor,,0047\n,Łucja Żak,l@example.com,47',
    ],
    [
      'trailing separators',
      'Code,Name,Team\n0047,Amara Okafor,Bar,\n47,Łucja Żak,,',
    ],
    ['one trailing separator', 'Code,Name\n0047,Amara Okafor,\n47,Łucja Żak'],
    [
      'omitted trailing cells',
      'Code,Name,Team\n0047,Amara Okafor,Bar\n47,Łucja Żak',
    ],
    ['padding', ' Code , Name \n 0047 , Amara\u00A0 Okafor \n47 ,\tŁucja Żak'],
    [
      'padded quotes',
      '"Code", "Name"\n "0047" , "Amara Okafor" \n47, "Łucja Żak" ',
    ],
    [
      'quoted line breaks',
      '"Employee\nCode",Name\n0047,"Amara\r\nOkafor"\n47,Łucja Żak',
    ],
    ['text formulas', 'Code,Name\n="0047",Amara Okafor\n"=""47""",Łucja Żak'],
    ['a text prefix', "Code,Name\n'0047,Amara Okafor\n'47,Łucja Żak"],
    ['a zero fraction', 'Code,Name\n0047,Amara Okafor\n47.0,Łucja Żak'],
    ['decomposed accents', 'Code,Name\n0047,Amara Okafor\n47,Łucja Z\u0307ak'],
    [
      'a repeated header',
      'Code,Name\n0047,Amara Okafor\nCode,Name\n47,Łucja Żak',
    ],
  ])('reads %s like a clean file', (_form, text) => {
    expect(parseRoster(text)).toStrictEqual({
      errors: [],
      rows: [AMARA, LUCJA],
    });
  });

  it('keeps separators and quotes inside a quoted name', () => {
    const { rows } = parseRoster('Code,Name\n3E5,"Ochoa, ""Lalo"""');

    expect(rows).toStrictEqual([{ code: '3E5', name: 'Ochoa, "Lalo"' }]);
  });
});

describe('headings', () => {
  it.each([
    ['EMPLOYEE_ID,EMPLOYEE_NAME', '0047,Amara Okafor'],
    ['Emp #,Employee', '0047,Amara Okafor'],
    ['Staff No.,Forename,Surname', '0047,Amara,Okafor'],
    ['Code*,Name (required)', '0047,Amara Okafor'],
    ['id,lastName,firstName', '0047,Okafor,Amara'],
    ['Full Name,Email,Member Code,Group', 'Amara Okafor,,0047,Bar'],
    ['First Name,Last Name,Location,Payroll ID', 'Amara,Okafor,Leeds,0047'],
    ['Legal First Name,Legal Last Name,File Number', 'Amara,Okafor,0047'],
    ['Code,Name,Surname', '0047,Amara,Okafor'],
    ['Code,Name,First name', '0047,Okafor,Amara'],
  ])('recognises %s', (header, row) => {
    expect(parseRoster(`${header}\n${row}`).rows).toStrictEqual([AMARA]);
  });

  it.each([
    ['No.,Employee ID,Name', '1,0047,Amara Okafor'],
    [
      'Id,Display Name,First Name,Last Name,Export Code',
      '9,Ama,Amara,Okafor,0047',
    ],
    [
      'Post Code,PIN Code,Staff Code,Manager Name,Name',
      'LS1,1234,0047,Tom Lee,Amara Okafor',
    ],
    ['Member Code,Payroll ID,Name', ',0047,Amara Okafor'],
    ['Code,Full name,First name,Last name', '0047,,Amara,Okafor'],
    ['Code,Name,Surname', '0047,Amara Okafor,Okafor'],
  ])('selects the right columns of %s', (header, row) => {
    expect(parseRoster(`${header}\n${row}`).rows).toStrictEqual([AMARA]);
  });

  it('accepts a person who has only a first name', () => {
    const { rows } = parseRoster('Code,First name,Last name\n1,Sukarno,');

    expect(rows).toStrictEqual([{ code: '1', name: 'Sukarno' }]);
  });
});

it('reads a pasted name that starts with a quoted nickname', () => {
  expect(parseRoster('Code\tName\n47\t"Lalo" Ochoa').rows).toEqual([
    { code: '47', name: '"Lalo" Ochoa' },
  ]);
});
