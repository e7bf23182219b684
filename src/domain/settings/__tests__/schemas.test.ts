import { setupFormSchema, workplaceSchema } from '../schemas';

const EMPTY_FIELDS = { code: '', name: '', workplaceName: '' };

describe('setupFormSchema', () => {
  it('requires no text for a kiosk', () => {
    expect(
      setupFormSchema.safeParse({ ...EMPTY_FIELDS, mode: 'kiosk' }).success,
    ).toBe(true);
  });

  it('requires the owner’s code and name in personal mode', () => {
    const { error } = setupFormSchema.safeParse({
      ...EMPTY_FIELDS,
      mode: 'personal',
    });

    expect(error?.issues.flatMap(({ path }) => path)).toEqual(['code', 'name']);
  });
});

describe('workplaceSchema', () => {
  it('collapses white space', () => {
    expect(
      workplaceSchema.parse({ workplaceName: ' Harbour \n Dental ' }),
    ).toEqual({ workplaceName: 'Harbour Dental' });
  });

  it('rejects a name of 61 characters', () => {
    expect(
      workplaceSchema.safeParse({ workplaceName: 'a'.repeat(61) }).success,
    ).toBe(false);
  });
});
