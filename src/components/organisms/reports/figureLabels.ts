import type { Tone } from '@/assets/theme';
import type { ReportFigures } from '@/domain/reports/figures';
import type { Figure } from './FigureList';

import { formatDuration } from '@/domain/time/format';
import { formatNumber } from '@/utils/text';

/** Returns `3,689:28`. Exports have no thousands separator. */
function formatTotal(durationMin: number): string {
  const [hours, minutes] = formatDuration(durationMin).split(':');
  return `${formatNumber(Number(hours))}:${minutes}`;
}

export function listHourStats(
  figures: ReportFigures,
): (Figure & { tone: Tone })[] {
  return [
    { label: 'Worked', tone: 'text', value: formatTotal(figures.workedMin) },
    {
      label: 'Leave',
      tone: 'warning',
      value: formatTotal(figures.leaveMin),
    },
    {
      label: 'Worked + leave',
      tone: 'link',
      value: formatTotal(figures.paidMin),
    },
  ];
}

/** Returns nothing when all of the worked time is regular. */
export function listOvertimeFigures(figures: ReportFigures): Figure[] {
  if (figures.overtimeMin === 0) {
    return [];
  }
  return [
    { label: 'Regular', value: formatTotal(figures.regularMin) },
    { label: 'Overtime', value: formatTotal(figures.overtimeMin) },
  ];
}
