import { Column, Row, Typography } from '@/components/atoms';
import { PeriodStepper } from '@/components/molecules';

import { addMonths } from '@/domain/time/dates';
import { formatDate } from '@/domain/time/format';

import { useCalendarState } from '../calendarContext';

const WEEKDAY_INITIALS = ['M', 'T', 'W', 'T', 'F', 'S', 'S'];

export function CalendarHeader() {
  const { month, onMonthChange } = useCalendarState();
  return (
    <Column gap={0}>
      <PeriodStepper
        hasOutline={false}
        label={formatDate(month.startDate, 'monthYear')}
        onStep={(step) => onMonthChange(addMonths(month.startDate, step))}
        unitName="month"
      />
      <Row aria-hidden gap={0}>
        {WEEKDAY_INITIALS.map((initial, index) => (
          <Column isCentered isFlexible key={index}>
            <Typography tone="mutedText" variant="caption">
              {initial}
            </Typography>
          </Column>
        ))}
      </Row>
    </Column>
  );
}
