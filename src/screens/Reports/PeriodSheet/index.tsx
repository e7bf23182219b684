import type { PayRules } from '@/domain/attendance/payRules';
import type { PeriodFields, ReportPeriod } from '@/domain/reports/periods';

import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';

import { useLocalNow } from '@/hooks/clock/useLocalNow';

import { Button } from '@/components/atoms';
import { FormDateTimeField, SegmentedControl } from '@/components/molecules';
import { ModalSheet } from '@/components/organisms';

import {
  PERIOD_KIND_LABELS,
  PERIOD_KINDS,
  periodSchema,
  resolvePeriod,
} from '@/domain/reports/periods';
import { isDateInRange } from '@/domain/time/dates';

const KIND_OPTIONS = PERIOD_KINDS.map((kind) => ({
  label: PERIOD_KIND_LABELS[kind],
  value: kind,
}));

interface PeriodSheetProps {
  onClose: () => void;
  onSubmit: (period: ReportPeriod) => void;
  payRules: PayRules[];
  period: ReportPeriod;
}

export function PeriodSheet({
  onClose,
  onSubmit,
  payRules,
  period,
}: PeriodSheetProps) {
  const today = useLocalNow().date;
  const { range } = period;
  const { control, handleSubmit } = useForm({
    defaultValues: {
      ...range,
      includedDate: isDateInRange(today, range) ? today : range.startDate,
      kind: period.kind,
    },
    resolver: zodResolver(periodSchema),
  });
  const { field: kindField } = useController({ control, name: 'kind' });

  function submitPeriod(fields: PeriodFields) {
    onSubmit(resolvePeriod(fields, payRules));
    onClose();
  }

  return (
    <ModalSheet
      footer={
        <Button label="Show report" onPress={handleSubmit(submitPeriod)} />
      }
      onClose={onClose}
      title="Pay period"
    >
      <SegmentedControl
        label="Kind of period"
        onChange={kindField.onChange}
        options={KIND_OPTIONS}
        value={kindField.value}
      />
      {kindField.value === 'custom' ? (
        <>
          <FormDateTimeField
            control={control}
            label="First day"
            mode="date"
            name="startDate"
          />
          <FormDateTimeField
            control={control}
            hint="Up to a year."
            label="Last day"
            mode="date"
            name="endDate"
          />
        </>
      ) : (
        <FormDateTimeField
          control={control}
          label={`Any day in the ${kindField.value}`}
          mode="date"
          name="includedDate"
        />
      )}
    </ModalSheet>
  );
}
