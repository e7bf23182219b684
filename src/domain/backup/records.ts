import { z } from 'zod';

import {
  ROUNDING_DIRECTIONS,
  ROUNDING_UNITS_MIN,
} from '@/domain/attendance/payRules';
import {
  CLOCK_CHANGES,
  CORRECTION_ACTIONS,
  PUNCH_METHODS,
  PUNCH_TYPES,
} from '@/domain/attendance/types';
import {
  MAX_MATCH_THRESHOLD,
  MIN_MATCH_THRESHOLD,
} from '@/domain/settings/defaults';
import {
  DEVICE_MODES,
  LIVENESS_LEVELS,
  THEME_PREFERENCES,
} from '@/domain/settings/types';
import { ALL_DATES, WEEK_DAY_COUNT } from '@/domain/time/dates';
import { DAY_MIN } from '@/domain/time/units';

/** In the order of a backup file: each table follows the tables that it references. */
export const BACKUP_TABLES = [
  'employees',
  'faceTemplates',
  'settings',
  'payRules',
  'leaveGrants',
  'leaveTaken',
  'uiState',
  'punches',
  'punchCorrections',
  'breakOverrides',
  'dayChecks',
] as const;

export type BackupTable = (typeof BACKUP_TABLES)[number];

/** 5 × 128 float32 values are 2,560 bytes, which base64 pads with two characters. */
const VECTORS_PATTERN = /^[\d+/A-Za-z]{3414}==$/;

const id = z.string().min(1);
const date = z.iso.date();
const clockTime = z.iso.time({ precision: -1 });
const minuteCount = z.int().nonnegative();
const punchType = z.enum(PUNCH_TYPES);
const utcOffsetMin = z.int().gt(-DAY_MIN).lt(DAY_MIN);

export const instantSchema = z
  .int()
  .min(Date.parse(ALL_DATES.startDate))
  .max(Date.parse(ALL_DATES.endDate));

const breakRule = z.union([
  z.null(),
  z.object({
    breakMin: minuteCount,
    thresholdMin: minuteCount,
    type: z.literal('threshold'),
  }),
  z.object({
    type: z.literal('window'),
    windowEnd: clockTime,
    windowStart: clockTime,
  }),
]);

function isBreakRuleJson(text: string): boolean {
  try {
    return breakRule.safeParse(JSON.parse(text)).success;
  } catch {
    return false;
  }
}

/** The records of format version 1. Each key is a column of the table. */
export const RECORD_SCHEMAS = {
  breakOverrides: z.strictObject({
    breakMin: minuteCount.nullable(),
    correctedAt: instantSchema,
    date,
    employeeId: id,
    id: z.int(),
    oldBreakMin: minuteCount,
    reason: z.string(),
  }),
  dayChecks: z.strictObject({
    checkedAt: instantSchema,
    date,
    employeeId: id,
    punchSignature: z.string(),
  }),
  employees: z.strictObject({
    active: z.literal([0, 1]),
    code: z.string().min(1),
    createdAt: instantSchema,
    deletedAt: instantSchema.nullable(),
    id,
    name: z.string().min(1),
    pinHash: z.string().nullable(),
    pinSalt: z.string().nullable(),
    qrToken: z.string().nullable(),
  }),
  faceTemplates: z.strictObject({
    consentAt: instantSchema,
    employeeId: id,
    enrolledAt: instantSchema,
    modelId: id,
    vectors: z.string().regex(VECTORS_PATTERN),
  }),
  leaveGrants: z.strictObject({
    days: z.number().positive().multipleOf(0.5),
    employeeId: id,
    expiresOn: date,
    grantedOn: date,
    id,
  }),
  leaveTaken: z.strictObject({
    date,
    days: z.literal([0.5, 1]),
    employeeId: id,
    grantId: id,
    id,
  }),
  payRules: z.strictObject({
    breakRule: z.string().refine(isBreakRuleJson),
    dailyOvertimeThresholdMin: minuteCount.nullable(),
    effectiveFrom: date,
    leaveDayHours: z.number().positive(),
    roundInDir: z.enum(ROUNDING_DIRECTIONS),
    roundOutDir: z.enum(ROUNDING_DIRECTIONS),
    roundUnitMin: z.literal(ROUNDING_UNITS_MIN),
    weeklyOvertimeThresholdMin: minuteCount.nullable(),
    weekStartDay: z.int().min(1).max(WEEK_DAY_COUNT),
  }),
  punchCorrections: z.strictObject({
    action: z.enum(CORRECTION_ACTIONS),
    correctedAt: instantSchema,
    id: z.int(),
    newRawTime: instantSchema.nullable(),
    newType: punchType.nullable(),
    newUtcOffsetMin: utcOffsetMin.nullable(),
    oldRawTime: instantSchema.nullable(),
    oldType: punchType.nullable(),
    oldUtcOffsetMin: utcOffsetMin.nullable(),
    punchId: z.int(),
    reason: z.string(),
  }),
  punches: z.strictObject({
    clockChange: z.enum(CLOCK_CHANGES).nullable(),
    deviceMode: z.enum(DEVICE_MODES),
    editedReason: z.string().nullable(),
    employeeId: id,
    id: z.int(),
    matchScore: z.number().nullable(),
    method: z.enum(PUNCH_METHODS),
    rawTime: instantSchema,
    type: punchType,
    utcOffsetMin,
    voidedAt: instantSchema.nullable(),
  }),
  settings: z.strictObject({
    id: z.literal(1),
    livenessLevel: z.enum(LIVENESS_LEVELS),
    matchThreshold: z
      .number()
      .min(MIN_MATCH_THRESHOLD)
      .max(MAX_MATCH_THRESHOLD),
    mode: z.enum(DEVICE_MODES),
    ownerEmployeeId: id.nullable(),
    theme: z.enum(THEME_PREFERENCES),
    workplaceName: z.string(),
  }),
  uiState: z.strictObject({
    employeeId: id,
    grantListExpanded: z.literal([0, 1]),
  }),
} satisfies Record<BackupTable, z.ZodObject>;

export type BackupRecord<Table extends BackupTable> = z.output<
  (typeof RECORD_SCHEMAS)[Table]
>;

/** Consecutive records of one table. */
export type RecordBatch = {
  [Table in BackupTable]: { records: BackupRecord<Table>[]; table: Table };
}[BackupTable];
