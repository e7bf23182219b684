import type { Device } from '../support/device';

import { GRANT_FOR_2027 } from '@test/builders/leave';

export const EMPLOYEE_WITH_GRANT = {
  grants: [GRANT_FOR_2027],
  name: 'Amara Okafor',
};

/** Goes from the Punch screen to the leave of the employee called `name`. */
export async function openLeave(
  device: Device,
  name = EMPLOYEE_WITH_GRANT.name,
) {
  await device.openAdmin();
  await device.pressButton('Leave');
  await device.pressButton(new RegExp(`^${name}`));
}

/** `date` is the start of the day's label, such as `Friday 22 January`. */
export function getCalendarDay({ page }: Device, date: string) {
  return page.getByRole('radio', { name: date });
}
