import type { DateOrder } from '@/domain/employees/roster/types';

import { Card, Column, Typography } from '@/components/atoms';
import { SegmentedControl } from '@/components/molecules';

const ORDER_OPTIONS = [
  { label: 'Day first', value: 'dayFirst' },
  { label: 'Month first', value: 'monthFirst' },
] as const;

interface DateOrderCardProps {
  /** Null until the user has chosen. */
  dateOrder: DateOrder | null;
  onChange: (dateOrder: DateOrder) => void;
}

export function DateOrderCard({ dateOrder, onChange }: DateOrderCardProps) {
  return (
    <Card isHighlighted>
      <Column gap={4}>
        <Typography variant="bodyStrong">How are the dates written?</Typography>
        <Typography tone="mutedText" variant="caption">
          01/04 is 1 April with the day first, but 4 January with the month
          first.
        </Typography>
      </Column>
      <SegmentedControl
        label="Date order"
        onChange={onChange}
        options={ORDER_OPTIONS}
        value={dateOrder}
      />
    </Card>
  );
}
