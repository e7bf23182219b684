import type { ChartBar } from '@/domain/reports/chart';

import { Row, Typography } from '@/components/atoms';

import { parseDate, WEEK_DAY_COUNT } from '@/domain/time/dates';
import { formatDate } from '@/domain/time/format';
import { splitIntoBatches } from '@/utils/collections';

const DATE_TICK_COUNT = 4;

/** The labels cannot wrap, and each bar has its own label for screen readers. */
const MAX_FONT_SCALE = 1.1;

/** Returns how many bars share a label, and how to format the first date among them. */
function getTickStyle(bars: ChartBar[]) {
  if (bars.length <= WEEK_DAY_COUNT) {
    return {
      barCount: 1,
      formatTick: (date: string) => parseDate(date).toFormat('ccc'),
    };
  }
  const lastDate = parseDate(bars[bars.length - 1].range.endDate);
  if (parseDate(bars[0].range.startDate).hasSame(lastDate, 'month')) {
    return {
      barCount: WEEK_DAY_COUNT,
      formatTick: (date: string) => String(parseDate(date).day),
    };
  }
  return {
    barCount: Math.ceil(bars.length / DATE_TICK_COUNT),
    formatTick: (date: string) => formatDate(date, 'dayMonth'),
  };
}

export function ChartAxis({ bars }: { bars: ChartBar[] }) {
  const { barCount, formatTick } = getTickStyle(bars);
  return (
    <Row aria-hidden gap={0}>
      {splitIntoBatches(bars, barCount).map((tickBars) => {
        const { startDate } = tickBars[0].range;
        const hasRoom = barCount === 1 || tickBars.length > 1;
        return (
          <Typography
            isCentered={barCount === 1}
            key={startDate}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            numberOfLines={1}
            style={{ flex: tickBars.length }}
            tone="mutedText"
            variant="caption"
          >
            {hasRoom ? formatTick(startDate) : ''}
          </Typography>
        );
      })}
    </Row>
  );
}
