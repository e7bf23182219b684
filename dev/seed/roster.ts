import type { PunchMethod } from '@/domain/attendance/types';
import type { Incident } from './incidents';

const WEEKDAYS = [1, 2, 3, 4, 5];

/** `hours` alternates ins and outs, in hours after midnight. Weekday 1 is Monday. */
export const SCHEDULES = {
  day: { hours: [9, 18], weekdays: WEEKDAYS },
  early: { hours: [6, 14.5], weekdays: WEEKDAYS },
  late: { hours: [13.5, 22], weekdays: [2, 3, 4, 5, 6] },
  morning: { hours: [7, 11.5], weekdays: [1, 2, 4, 6, 7] },
  night: { hours: [22, 30], weekdays: [1, 2, 3, 4, 7] },
  split: { hours: [8, 11.5, 15, 19.5], weekdays: [1, 2, 5] },
  weekend: { hours: [9.5, 18.5], weekdays: [1, 4, 5, 6, 7] },
  weekendLate: { hours: [14, 22], weekdays: [1, 5, 6, 7] },
  weekendNight: { hours: [22, 31], weekdays: [1, 5, 6, 7] },
};

export interface RosterEntry {
  code: string;
  /** Each applies to the shift that is this many shifts before today. */
  incidents?: Partial<Record<Incident, number>>;
  isInactive?: boolean;
  leaveStatus?: 'away' | 'expiring' | 'no_grant';
  /** The first is the usual one. The default is face, QR and PIN. */
  methods?: PunchMethod[];
  name: string;
  schedule: keyof typeof SCHEDULES;
}

export const ROSTER: RosterEntry[] = [
  {
    code: '0042',
    incidents: { edited_in: 6, half_day: 4 },
    name: 'Amara Okafor',
    schedule: 'day',
  },
  {
    code: '0017',
    incidents: { added_out: 9, missing_out: 2 },
    name: 'Daniel Kim',
    schedule: 'day',
  },
  { code: '0023', name: 'Hana Sato', schedule: 'night' },
  {
    code: '0031',
    incidents: { edited_in: 1 },
    leaveStatus: 'expiring',
    methods: ['qr', 'face', 'pin'],
    name: 'Lucía Moreno',
    schedule: 'split',
  },
  {
    code: '0058',
    leaveStatus: 'no_grant',
    methods: [],
    name: 'Tomás Silva',
    schedule: 'day',
  },
  {
    code: '0047',
    incidents: { missing_in: 3 },
    name: 'Łucja Żak',
    schedule: 'early',
  },
  {
    code: '0036',
    incidents: { repeated_punch: 2 },
    name: '森川 葵',
    schedule: 'day',
  },
  {
    code: '0051',
    incidents: { missing_out: 5 },
    name: 'Maria Alexandrina Featherstonehaugh-Montgomery de Villanueva',
    schedule: 'day',
  },
  { code: '0008', isInactive: true, name: 'Gareth Pryce', schedule: 'day' },
  { code: '0012', leaveStatus: 'away', name: 'Priya Nair', schedule: 'day' },
  {
    code: '0019',
    incidents: { long_span: 2 },
    name: 'Omar Haddad',
    schedule: 'weekend',
  },
  {
    code: '0021',
    incidents: { worked_break: 1 },
    name: 'Freya Lindqvist',
    schedule: 'day',
  },
  {
    code: '0025',
    incidents: { voided_punch: 1 },
    methods: ['pin', 'qr'],
    name: 'Callum Reid',
    schedule: 'morning',
  },
  {
    code: '0027',
    incidents: { clock_change: 4 },
    name: 'Mei Ling Tan',
    schedule: 'early',
  },
  {
    code: '0029',
    incidents: { on_leave: 3 },
    name: 'Kwame Mensah',
    schedule: 'day',
  },
  {
    code: '0033',
    leaveStatus: 'expiring',
    name: 'Siobhán O’Connor',
    schedule: 'late',
  },
  { code: '0034', methods: ['qr'], name: 'Mateo Rossi', schedule: 'weekend' },
  {
    code: '0038',
    incidents: { missing_out: 12 },
    methods: ['face'],
    name: 'Zainab Yusuf',
    schedule: 'morning',
  },
  { code: '0040', name: 'Ivan Petrov', schedule: 'weekendNight' },
  {
    code: '0044',
    incidents: { clock_change: 4, on_leave: 18 },
    name: 'Chloé Dubois',
    schedule: 'day',
  },
  {
    code: '0045',
    incidents: { repeated_punch: 7 },
    methods: ['face', 'pin'],
    name: 'Nguyễn Văn Minh',
    schedule: 'weekendLate',
  },
  { code: '0049', leaveStatus: 'away', name: 'Ruth Adler', schedule: 'early' },
  {
    code: '0053',
    incidents: { long_span: 14, missing_in: 10 },
    name: 'Jamal Wright',
    schedule: 'weekend',
  },
  {
    code: '0055',
    incidents: { half_day: 2 },
    name: 'Elif Demir',
    schedule: 'day',
  },
  { code: '0056', methods: ['pin'], name: 'Noah Bennett', schedule: 'late' },
];

/** Beyond the end of `ROSTER`, its entries repeat under new names and codes. */
export function getRosterEntry(index: number): RosterEntry {
  const entry = ROSTER[index % ROSTER.length];
  const cycleIndex = Math.floor(index / ROSTER.length);
  if (cycleIndex === 0) {
    return entry;
  }
  const [firstName] = entry.name.split(' ');
  const lastName = ROSTER[(index + cycleIndex) % ROSTER.length].name
    .split(' ')
    .at(-1);
  return {
    ...entry,
    code: String(1000 + index),
    name: `${firstName} ${lastName}`,
  };
}
