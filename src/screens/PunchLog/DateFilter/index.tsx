import type { DateRange } from '@/domain/time/dates';

import { useState } from 'react';

import { useLocalNow } from '@/hooks/clock/useLocalNow';

import { FilterChip } from '@/components/molecules';

import { hasDateLimit } from '@/domain/attendance/punchLog';
import { parseDate } from '@/domain/time/dates';
import { formatDateRange } from '@/domain/time/format';

import { DateRangeSheet } from '../DateRangeSheet';

interface DateFilterProps {
  onChange: (range: DateRange) => void;
  range: DateRange;
}

function describeRange(range: DateRange, today: string): string {
  if (!hasDateLimit(range)) {
    return 'All dates';
  }
  const { year } = parseDate(range.endDate);
  return year === parseDate(today).year
    ? formatDateRange(range)
    : `${formatDateRange(range)} ${year}`;
}

export function DateFilter({ onChange, range }: DateFilterProps) {
  const today = useLocalNow().date;
  const [isOpen, setIsOpen] = useState(false);

  function selectRange(newRange: DateRange) {
    setIsOpen(false);
    onChange(newRange);
  }

  return (
    <>
      <FilterChip
        isActive={hasDateLimit(range)}
        label={describeRange(range, today)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateRangeSheet
          onClose={() => setIsOpen(false)}
          onSelect={selectRange}
          range={range}
          today={today}
        />
      )}
    </>
  );
}
