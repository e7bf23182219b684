import { searchEmployees, sortEmployeesByName } from '../search';

const EMPLOYEES = [
  { code: '0001', name: 'Zoë O’Brien' },
  { code: '0002', name: 'Łucja Żak' },
  { code: '0047', name: '森川 葵' },
  { code: '0003', name: 'émile Roy' },
];

it.each([
  ['LUCJA', 'Łucja Żak'],
  ['zak lucja', 'Łucja Żak'],
  ["o'brien", 'Zoë O’Brien'],
  ['森川', '森川 葵'],
  ['47', '森川 葵'],
])('finds %s as %s', (searchText, name) => {
  expect(searchEmployees(EMPLOYEES, searchText)).toMatchObject([{ name }]);
});

it('sorts names ignoring case and accents', () => {
  expect(sortEmployeesByName(EMPLOYEES).map(({ name }) => name)).toEqual([
    'émile Roy',
    'Łucja Żak',
    'Zoë O’Brien',
    '森川 葵',
  ]);
});
