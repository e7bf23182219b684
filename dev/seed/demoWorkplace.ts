import type { DeviceMode } from '@/domain/settings/types';
import type { Clock } from '@/platform/clock';
import type { WorkplaceSeed } from './types';

import { getLocalDate } from '@/domain/time/localTime';
import { getLocalNow } from '@/services/clock/localNow';

import { generateWorkplace } from './generateWorkplace';
import { ROSTER } from './roster';

const HISTORY_DAY_COUNT = 92;

/** The first employee stands at the simulated camera, and so has not clocked in today. */
export function generateDemoWorkplace(
  clock: Clock,
  mode: DeviceMode,
): WorkplaceSeed {
  const employeeCount = mode === 'personal' ? 1 : ROSTER.length;
  const workplace = generateWorkplace(clock, employeeCount, HISTORY_DAY_COUNT);
  const [firstEmployee, ...otherEmployees] = workplace.employees;
  const today = getLocalNow(clock).date;
  const punches = firstEmployee.punches.filter(
    ({ rawTime, utcOffsetMin }) => getLocalDate(rawTime, utcOffsetMin) < today,
  );
  return {
    ...workplace,
    employees: [{ ...firstEmployee, punches }, ...otherEmployees],
    settings: { ...workplace.settings, mode },
  };
}
