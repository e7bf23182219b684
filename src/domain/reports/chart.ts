import type { DateRange } from '@/domain/time/dates';
import type { ReportFigures } from './figures';
import type { DateFigures } from './overview';

import {
  countDays,
  isDateInRange,
  listDates,
  WEEK_DAY_COUNT,
} from '@/domain/time/dates';
import { splitIntoBatches } from '@/utils/collections';

import { sumFigures } from './figures';

/** More bars than this are too thin to read on a small phone. */
const MAX_DAILY_BAR_COUNT = 62;

export interface ChartBar {
  figures: ReportFigures;
  range: DateRange;
}

interface Chart {
  bars: ChartBar[];
  unit: 'day' | 'week';
}

/** Returns a bar for each date of `range` or, for a long range, for each seven dates from its start. */
export function buildChart(dates: DateFigures[], range: DateRange): Chart {
  const unit = countDays(range) > MAX_DAILY_BAR_COUNT ? 'week' : 'day';
  const barDayCount = unit === 'week' ? WEEK_DAY_COUNT : 1;
  const bars = splitIntoBatches(listDates(range), barDayCount).map(
    (barDates) => {
      const barRange = {
        endDate: barDates[barDates.length - 1],
        startDate: barDates[0],
      };
      const items = dates.filter(({ date }) => isDateInRange(date, barRange));
      return { figures: sumFigures(items), range: barRange };
    },
  );
  return { bars, unit };
}
