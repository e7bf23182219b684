import Papa from 'papaparse';
import { read, utils } from 'xlsx';

/** Returns the rows of a CSV file, keyed by header. */
export function readCsvRows(bytes: Buffer) {
  return Papa.parse<Record<string, string>>(bytes.toString(), {
    header: true,
    skipEmptyLines: true,
  }).data;
}

export function readWorkbook(bytes: Buffer) {
  return read(bytes, { cellNF: true, cellStyles: true });
}

/** Returns the stored values of a sheet's rows, keyed by header. */
export function readSheetValues(bytes: Buffer, sheetName: string) {
  return utils.sheet_to_json<Record<string, number | string>>(
    read(bytes).Sheets[sheetName],
  );
}

/** Returns the rows of a sheet as a spreadsheet shows them, keyed by header. */
export function readSheetTexts(bytes: Buffer, sheetName: string) {
  return utils.sheet_to_json<Record<string, string>>(
    read(bytes).Sheets[sheetName],
    { raw: false },
  );
}

export function sumColumn(
  rows: Record<string, number | string>[],
  header: string,
): number {
  return rows.reduce((total, row) => total + Number(row[header] ?? 0), 0);
}
