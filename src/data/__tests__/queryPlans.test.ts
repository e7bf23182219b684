import { ALL_DATES } from '@/domain/time/dates';
import { createKiosk } from '@test/builders/device';
import { listPlanSteps } from '@test/database/listPlanSteps';

import { countRecords } from '../backupRepository';
import { listVoidedPunches } from '../reportRepository';

it.each([
  ['countRecords', countRecords],
  [
    'listVoidedPunches',
    (executor) => listVoidedPunches(executor, ['a', 'b'], ALL_DATES),
  ],
])(
  'reads the voided punches of %s through their index',
  async (_name, runQuery) => {
    const { database } = await createKiosk();

    expect(
      await listPlanSteps(database, /FROM punches/, runQuery),
    ).toContainEqual(expect.stringContaining('INDEX voidedPunches'));
  },
);
