import fc from 'fast-check';
import Papa from 'papaparse';

import { parseRoster } from '../parseRoster';

const PROPERTY_OPTIONS = { numRuns: 300, seed: 47 };

const nameArbitrary = fc
  .array(
    fc.constantFrom(
      'Amara',
      'Łucja',
      '森川',
      'محمد',
      'O’Brien',
      'Ochoa,',
      '"Lalo"',
      'Lee;',
      'A|B',
      'Name',
    ),
    { maxLength: 4, minLength: 1 },
  )
  .map((words) => words.join(' '));

const peopleArbitrary = fc.uniqueArray(
  fc.record({
    code: fc.stringMatching(/^[A-Z]?\d{1,6}$/),
    name: nameArbitrary,
    notes: fc.string({ unit: fc.constantFrom(...'a1 ,;|\t"\n') }),
  }),
  { minLength: 1, selector: ({ code }) => code },
);

const formArbitrary = fc.record({
  columns: fc.shuffledSubarray(['code', 'name', 'notes'], { minLength: 3 }),
  delimiter: fc.constantFrom(',', ';', '\t', '|'),
  newline: fc.constantFrom('\n', '\r\n', '\r', '\n\n'),
  preamble: fc.constantFrom('', '\uFEFF', 'Staff list, 2027; draft\n\n'),
  quotes: fc.boolean(),
});

function writeRoster(
  people: object[],
  { preamble, ...config }: Papa.UnparseConfig & { preamble: string },
): string {
  return preamble + Papa.unparse(people, config);
}

it('reads the same people from every form of a file', () => {
  fc.assert(
    fc.property(peopleArbitrary, formArbitrary, (people, form) => {
      expect(parseRoster(writeRoster(people, form))).toStrictEqual({
        errors: [],
        rows: people.map(({ code, name }) => ({ code, name })),
      });
    }),
    PROPERTY_OPTIONS,
  );
});

it('reports the line on which an invalid row starts', () => {
  fc.assert(
    fc.property(peopleArbitrary, formArbitrary, (people, form) => {
      const text = writeRoster(
        [...people, { code: 'INVALID', name: '', notes: '' }],
        form,
      );
      const expectedLine =
        text.split(/\r\n|\r|\n/).findIndex((line) => line.includes('INVALID')) +
        1;

      expect(parseRoster(text).errors.map(({ line }) => line)).toEqual([
        expectedLine,
      ]);
    }),
    PROPERTY_OPTIONS,
  );
});

it('gives a row or an error for every line that has a value', () => {
  const lineArbitrary = fc.stringMatching(/^[ab12, ]{0,6}[ab12][ab12, ]{0,6}$/);
  fc.assert(
    fc.property(fc.array(lineArbitrary, { minLength: 1 }), (lines) => {
      const { errors, rows } = parseRoster(
        ['Code,Name,Team', ...lines].join('\n'),
      );

      expect(rows.length + errors.length).toBe(lines.length);
    }),
    PROPERTY_OPTIONS,
  );
});

it('returns a row or an error for any text', () => {
  const fragmentArbitrary = fc.oneof(
    fc.constantFrom(
      'Code,Name,Leave,Expiry\n',
      '1,Amara,5,',
      ',',
      '"',
      '\n',
      '/',
      '31',
      'May',
    ),
    fc.string({ maxLength: 3, unit: 'binary' }),
  );
  fc.assert(
    fc.property(fc.array(fragmentArbitrary), (fragments) => {
      const { errors, rows } = parseRoster(fragments.join(''));

      expect(rows.length + errors.length).toBeGreaterThan(0);
    }),
    PROPERTY_OPTIONS,
  );
});
