import type { Employee } from './types';

type SearchableEmployee = Pick<Employee, 'code' | 'name'>;

/** Latin letters that Unicode normalisation does not decompose. */
const BASE_LETTERS: Record<string, string> = {
  æ: 'ae',
  đ: 'd',
  ð: 'd',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
};

/** Returns `text` in lower case, without accents or apostrophes. */
export function foldText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFKD')
    .replaceAll(/[\u0300-\u036F'’]/g, '')
    .replaceAll(/[æđðıłøœß]/g, (letter) => BASE_LETTERS[letter]);
}

/** Returns the employees whose name or code contains every word of `searchText`. */
export function searchEmployees<Item extends SearchableEmployee>(
  employees: Item[],
  searchText: string,
): Item[] {
  const words = foldText(searchText).split(/\s+/).filter(Boolean);
  if (words.length === 0) {
    return employees;
  }
  return employees.filter(({ code, name }) => {
    const foldedText = foldText(`${name} ${code}`);
    return words.every((word) => foldedText.includes(word));
  });
}

/** Returns a copy of `employees` ordered by name, ignoring case and accents. */
export function sortEmployeesByName<Item extends SearchableEmployee>(
  employees: Item[],
): Item[] {
  // Plain string comparison: each `localeCompare` call crosses into Java on Android.
  return employees
    .map((employee) => ({
      employee,
      sortKey: foldText(`${employee.name} ${employee.code}`),
    }))
    .sort((left, right) => (left.sortKey < right.sortKey ? -1 : 1))
    .map(({ employee }) => employee);
}
