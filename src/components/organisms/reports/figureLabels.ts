import type { Tone } from '@/assets/theme';
import type { ReportFigures } from '@/domain/reports/figures';
import type { Figure } from './FigureList';

import { formatDuration } from '@/domain/time/format';

export function listHourStats(
  figures: ReportFigures,
): (Figure & { tone: Tone })[] {
  return [
    { label: 'Worked', tone: 'text', value: formatDuration(figures.workedMin) },
    {
      label: 'Leave',
      tone: 'warning',
      value: formatDuration(figures.leaveMin),
    },
    {
      label: 'Worked + leave',
      tone: 'link',
      value: formatDuration(figures.paidMin),
    },
  ];
}

/** Returns nothing when all of the worked time is regular. */
export function listOvertimeFigures(figures: ReportFigures): Figure[] {
  if (figures.overtimeMin === 0) {
    return [];
  }
  return [
    { label: 'Regular', value: formatDuration(figures.regularMin) },
    { label: 'Overtime', value: formatDuration(figures.overtimeMin) },
  ];
}
