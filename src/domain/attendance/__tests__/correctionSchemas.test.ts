import { createBreakFormSchema, reasonFormSchema } from '../correctionSchemas';

it.each([
  ['empty', ''],
  ['only invisible characters', ' \u200B\n'],
  ['longer than 200 characters', 'x'.repeat(201)],
])('refuses a reason that is %s', (_name, reason) => {
  expect(reasonFormSchema.safeParse({ reason }).success).toBe(false);
});

it.each(['', '-5', '7.5', '481'])(
  'refuses a break of "%s" in a span of 480 min',
  (breakMin) => {
    const result = createBreakFormSchema(480, 0).safeParse({
      breakMin,
      reason: 'Lunch',
    });

    expect(result.success).toBe(false);
  },
);

it.each([0, 480])('accepts a break of %i in a span of 480 min', (breakMin) => {
  const fields = createBreakFormSchema(480, 0).parse({
    breakMin: String(breakMin),
    reason: 'Lunch',
  });

  expect(fields.breakMin).toBe(breakMin);
});

it('refuses a break shorter than the time clocked out', () => {
  const fields = { breakMin: '29', reason: 'Lunch' };

  expect(() => createBreakFormSchema(480, 30).parse(fields)).toThrow(
    '30 min spent clocked out',
  );
});
