import type { ExportContext } from '@/domain/reports/export/types';
import type { ExportFile } from '@/services/files/createExportFile';
import type { AppServices } from '../appServices';
import type { ReportQuery } from './reportBatches';

import { getEmployee } from '@/data/employeeRepository';
import { getSettings } from '@/data/settingsRepository';
import { getUtcOffsetMin } from '@/domain/time/localTime';
import { createExportFile } from '@/services/files/createExportFile';

export type ExportServices = Pick<AppServices, 'clock' | 'database' | 'files'>;

export async function loadExportContext(
  { clock, database }: ExportServices,
  { range }: ReportQuery,
): Promise<ExportContext> {
  const { mode, workplaceName } = await getSettings(database);
  const timeZone = clock.getTimeZone();
  return {
    deviceMode: mode,
    exportedAt: clock.getTime(),
    getUtcOffsetMin: (instant) => getUtcOffsetMin(instant, timeZone),
    range,
    workplaceName,
  };
}

/** Creates a file named after the period and the workplace, or after the employee when only one is selected. */
export async function createReportFile(
  { database, files }: ExportServices,
  { employeeIds, range }: ReportQuery,
  context: ExportContext,
  extension: 'csv' | 'xlsx',
): Promise<ExportFile> {
  const employee =
    employeeIds?.length === 1
      ? await getEmployee(database, employeeIds[0])
      : null;
  const nameParts = [
    'Attendance',
    employee?.name ?? context.workplaceName,
    `${range.startDate} to ${range.endDate}`,
    context.deviceMode === 'personal' ? 'personal device' : '',
  ];
  return createExportFile(files, nameParts, extension);
}
