import type { SqlExecutor } from '@/data/database';
import type { Punch, WorkDay } from '@/domain/attendance/types';
import type { PunchOutcome, PunchRequest } from '@/domain/punch/types';
import type { AppServices } from '@/services/appServices';
import type { LocalInstant } from '@/services/clock/localNow';

import { findLastStoredPunch } from '@/data/devicePunchRepository';
import { getEmployee } from '@/data/employeeRepository';
import { getSettings } from '@/data/settingsRepository';
import { PUNCH_ACTION_LABELS } from '@/domain/attendance/labels';
import { isDuplicatePunch } from '@/domain/punch/duplicates';
import { findPunchRefusal } from '@/domain/punch/eligibility';
import { isOutForgotten } from '@/domain/punch/forgottenOut';
import { findWorkSummary } from '@/domain/punch/workSummary';
import { DAY_MS } from '@/domain/time/units';
import { loadStartedWorkDays } from '@/services/attendance/loadCurrentShifts';
import { storePunch, storePunchVoid } from '@/services/attendance/punchWrites';
import { getLocalNow } from '@/services/clock/localNow';

import { detectClockChange } from './detectClockChange';

export type PunchServices = Pick<
  AppServices,
  'clock' | 'clockMonitor' | 'database'
>;

interface PunchContext {
  now: LocalInstant;
  request: PunchRequest;
  transaction: SqlExecutor;
}

function findPreviousPunch({
  now,
  request,
  transaction,
}: PunchContext): Promise<Punch | null> {
  return findLastStoredPunch(
    transaction,
    request.employeeId,
    now.time - DAY_MS,
  );
}

async function loadRecentWorkDays({
  now,
  request: { employeeId },
  transaction,
}: PunchContext): Promise<WorkDay[]> {
  const workDaysByEmployee = await loadStartedWorkDays(
    transaction,
    [employeeId],
    now,
  );
  return workDaysByEmployee.get(employeeId) ?? [];
}

/** An employee can void only their own last punch. */
async function voidReplacedPunch(context: PunchContext): Promise<void> {
  const { now, request, transaction } = context;
  const previousPunch = await findPreviousPunch(context);
  if (previousPunch && previousPunch.id === request.replacedPunchId) {
    await storePunchVoid(transaction, previousPunch, {
      correctedAt: now.time,
      reason: `Changed to ${PUNCH_ACTION_LABELS[request.type]} by the employee`,
    });
  }
}

/** Resolves the open in that `request` would repeat without the employee's confirmation. */
async function findRepeatedIn(context: PunchContext): Promise<Punch | null> {
  const { now, request } = context;
  if (request.type === 'out' || request.isRepeatConfirmed) {
    return null;
  }
  const workDays = await loadRecentWorkDays(context);
  const openPunches = workDays.flatMap(({ openPunch }) => openPunch ?? []);
  return openPunches.find(({ rawTime }) => rawTime <= now.time) ?? null;
}

async function applyRequest(
  { clockMonitor }: PunchServices,
  context: PunchContext,
): Promise<PunchOutcome> {
  const { now, request, transaction } = context;
  const settings = await getSettings(transaction);
  const employee = await getEmployee(transaction, request.employeeId);
  const employeeName = employee.name;

  const refusal = findPunchRefusal(employee, settings);
  if (refusal) {
    return { employeeName, refusal, status: 'refused' };
  }
  if (request.replacedPunchId !== undefined) {
    await voidReplacedPunch(context);
  }
  const previousPunch = await findPreviousPunch(context);
  if (previousPunch && isDuplicatePunch(previousPunch, now.time)) {
    return { employeeName, previousPunch, status: 'duplicate' };
  }
  const openPunch = await findRepeatedIn(context);
  if (openPunch) {
    return {
      employeeName,
      isOutForgotten: isOutForgotten(openPunch, now.time),
      openPunch,
      status: 'already_in',
      today: now.date,
    };
  }

  const punch = await storePunch(transaction, {
    clockChange: await detectClockChange(
      transaction,
      clockMonitor,
      previousPunch,
      now.time,
    ),
    deviceMode: settings.mode,
    editedReason: null,
    employeeId: employee.id,
    matchScore: request.matchScore,
    method: request.method,
    rawTime: now.time,
    type: request.type,
    utcOffsetMin: now.utcOffsetMin,
  });
  const summary =
    punch.type === 'out'
      ? findWorkSummary(await loadRecentWorkDays(context), punch)
      : null;
  return { employeeName, punch, status: 'recorded', summary };
}

/**
 * Checks and stores a face, QR or PIN punch in one transaction, and resolves after
 * the commit. Concurrent requests run in order, so the second is a duplicate.
 */
export function recordPunch(
  services: PunchServices,
  request: PunchRequest,
): Promise<PunchOutcome> {
  return services.database.runTransaction((transaction) =>
    applyRequest(services, {
      now: getLocalNow(services.clock),
      request,
      transaction,
    }),
  );
}
