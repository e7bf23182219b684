import type { DateRange } from '@/domain/time/dates';

import { useState } from 'react';

import { Typography } from '@/components/atoms';
import { PeriodStepper } from '@/components/molecules';

import {
  addMonths,
  getMonthRange,
  isDateInRange,
  listDates,
  parseDate,
} from '@/domain/time/dates';
import { formatDate } from '@/domain/time/format';

import { Grid, GridButton } from './Grid';

const WEEKDAY_NAMES = ['Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa', 'Su'];

interface DateGridProps {
  date: string;
  onChange: (date: string) => void;
  range: DateRange;
}

export function DateGrid({ date, onChange, range }: DateGridProps) {
  const [month, setMonth] = useState(getMonthRange(date));
  const headings = WEEKDAY_NAMES.map((name) => (
    <Typography isCentered key={name} tone="mutedText" variant="caption">
      {name}
    </Typography>
  ));
  const emptyCells = Array.from(
    { length: parseDate(month.startDate).weekday - 1 },
    () => null,
  );
  const dayButtons = listDates(month).map((cellDate, index) => (
    <GridButton
      isDisabled={!isDateInRange(cellDate, range)}
      isSelected={cellDate === date}
      key={cellDate}
      label={String(index + 1)}
      onPress={() => onChange(cellDate)}
    />
  ));
  return (
    <>
      <PeriodStepper
        hasOutline={false}
        label={formatDate(month.startDate, 'monthYear')}
        onStep={(step) =>
          setMonth(getMonthRange(addMonths(month.startDate, step)))
        }
        unitName="month"
      />
      <Grid
        cells={[...headings, ...emptyCells, ...dayButtons]}
        columnCount={WEEKDAY_NAMES.length}
      />
    </>
  );
}
