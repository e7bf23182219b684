import type { PunchMethod } from '@/domain/attendance/types';
import type { Employee } from './types';

/** Returns the methods that are set up for `employee`, whether or not they are active. */
export function listPunchMethods(employee: Employee): PunchMethod[] {
  const methods: PunchMethod[] = [];
  if (employee.faceEnrolledAt !== null) {
    methods.push('face');
  }
  if (employee.qrToken !== null) {
    methods.push('qr');
  }
  if (employee.pinHash !== null) {
    methods.push('pin');
  }
  return methods;
}
