import type { PunchState } from '@/data/backupRepository';
import type { SqlExecutor } from '@/data/database';
import type { RecordBatch } from '@/domain/backup/records';
import type { ImportSummary, RecordCounts } from '@/domain/backup/types';
import type { ProgressListener } from '@/utils/scheduling';
import type { UnlockedBackup } from './openBackup';

import {
  countAllPunches,
  countRecords,
  listPunchStates,
} from '@/data/backupRepository';
import { sumLeaveDays } from '@/domain/leave/leaveDays';

import { scanBackup } from './openBackup';

function addToCounts(counts: RecordCounts, { records, table }: RecordBatch) {
  if (table === 'employees') {
    counts.employeeCount += records.filter(
      ({ deletedAt }) => deletedAt === null,
    ).length;
  } else if (table === 'faceTemplates') {
    counts.faceCount += records.length;
  } else if (table === 'leaveTaken') {
    counts.leaveDayCount += sumLeaveDays(records);
  } else if (table === 'punches') {
    counts.punchCount += records.filter(
      ({ voidedAt }) => voidedAt === null,
    ).length;
  }
}

function isSamePunch(left: PunchState, right: PunchState | undefined): boolean {
  return (
    left.employeeId === right?.employeeId &&
    left.rawTime === right.rawTime &&
    left.type === right.type &&
    left.voidedAt === right.voidedAt
  );
}

/** Counts the `backupPunches`, which are ordered by id, that the device holds unchanged. */
async function countCommonPunches(
  database: SqlExecutor,
  backupPunches: PunchState[],
): Promise<number> {
  const devicePunches = await listPunchStates(
    database,
    backupPunches[0].id,
    backupPunches[backupPunches.length - 1].id,
  );
  const backupPunchesById = new Map(
    backupPunches.map((punch) => [punch.id, punch]),
  );
  return devicePunches.filter((punch) =>
    isSamePunch(punch, backupPunchesById.get(punch.id)),
  ).length;
}

/** Reads and validates all of `backup`, and compares it with the device. It writes nothing. */
export async function summarizeBackup(
  database: SqlExecutor,
  backup: UnlockedBackup,
  onProgress?: ProgressListener,
): Promise<ImportSummary> {
  const backupCounts = {
    employeeCount: 0,
    faceCount: 0,
    leaveDayCount: 0,
    punchCount: 0,
  };
  let lostPunchCount = await countAllPunches(database);
  const { exportedAt } = await scanBackup(
    backup,
    async (batch) => {
      addToCounts(backupCounts, batch);
      if (batch.table === 'punches') {
        lostPunchCount -= await countCommonPunches(database, batch.records);
      }
    },
    onProgress,
  );
  const deviceCounts = await countRecords(database);
  return { backupCounts, deviceCounts, exportedAt, lostPunchCount };
}
