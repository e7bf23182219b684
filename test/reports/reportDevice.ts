import type { PayRules } from '@/domain/attendance/payRules';
import type { ReportQuery } from '@/services/reports/reportBatches';

import { takeLeave } from '@/services/leave/bookings';
import { exportCsv } from '@/services/reports/exportCsv';
import { exportWorkbook } from '@/services/reports/exportWorkbook';

import { createKiosk, seedEmployee, seedPunches } from '../builders/device';

export const JANUARY = { endDate: '2027-01-31', startDate: '2027-01-01' };
export const JANUARY_QUERY: ReportQuery = { employeeIds: null, range: JANUARY };

/** Resolves a kiosk on 1 March 2027 with one employee, and shortcuts that act on them. */
export async function createReportDevice(payRules: Partial<PayRules> = {}) {
  const services = await createKiosk(payRules);
  services.clock.setTime('2027-03-01T12:00Z');
  const { id: employeeId } = await seedEmployee(services, {
    code: '0047',
    name: 'Amara Okafor',
  });

  async function exportBytes(exportFile: typeof exportCsv, query: ReportQuery) {
    const file = await exportFile(services, query);
    await file.deliver('share');
    const [{ bytes }] = services.files.deliveredFiles.slice(-1);
    return bytes;
  }

  return {
    addLeave: (date: string, days: 0.5 | 1 = 1) =>
      takeLeave(services, employeeId, { date, days }),
    addPunches: (...descriptions: string[]) =>
      seedPunches(services, employeeId, ...descriptions),
    employeeId,
    exportCsvBytes: (query = JANUARY_QUERY) => exportBytes(exportCsv, query),
    exportWorkbookBytes: (query = JANUARY_QUERY) =>
      exportBytes(exportWorkbook, query),
    services,
  };
}
