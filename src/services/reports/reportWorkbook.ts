import type { SummaryRow } from '@/domain/reports/export/summaryTables';
import type {
  AuditedReport,
  ExportContext,
} from '@/domain/reports/export/types';

import {
  CORRECTION_COLUMNS,
  listCorrectionRows,
} from '@/domain/reports/export/correctionTable';
import { DAY_COLUMNS, listDayRows } from '@/domain/reports/export/dayTable';
import {
  listPunchRows,
  PUNCH_COLUMNS,
} from '@/domain/reports/export/punchTable';
import {
  getSummaryRow,
  SUMMARY_COLUMNS,
  TOTAL_COLUMNS,
} from '@/domain/reports/export/summaryTables';
import { sumFigures } from '@/domain/reports/figures';

import { createSheet, encodeWorkbook } from './encodeWorkbook';

/** Collects employees' reports into the sheets of one workbook. Call `encodeSheets` once, after the last report. */
export function createReportWorkbook(context: ExportContext) {
  const daySheet = createSheet('Days', DAY_COLUMNS);
  const summarySheet = createSheet('Summary', SUMMARY_COLUMNS);
  const punchSheet = createSheet('Punches', PUNCH_COLUMNS);
  const correctionSheet = createSheet('Corrections', CORRECTION_COLUMNS);
  const totalSheet = createSheet('Totals', TOTAL_COLUMNS);
  const summaryRows: SummaryRow[] = [];
  let dayCount = 0;

  return {
    appendReport(report: AuditedReport): void {
      dayCount += report.days.length;
      summaryRows.push(getSummaryRow(report));
      daySheet.appendRows(listDayRows(report, context.deviceMode));
      punchSheet.appendRows(listPunchRows(report));
      correctionSheet.appendRows(listCorrectionRows(report, context));
    },
    encodeSheets(): Uint8Array {
      if (dayCount > 0) {
        summarySheet.appendRows(summaryRows);
        totalSheet.appendRows([
          { ...context, figures: sumFigures(summaryRows) },
        ]);
      }
      return encodeWorkbook([
        daySheet,
        summarySheet,
        punchSheet,
        correctionSheet,
        totalSheet,
      ]);
    },
  };
}
