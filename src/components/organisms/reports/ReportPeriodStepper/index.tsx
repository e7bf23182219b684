import type { ReportPeriod } from '@/domain/reports/periods';

import { PeriodStepper } from '@/components/molecules';

import { formatPeriod, stepPeriod } from '@/domain/reports/periods';

interface ReportPeriodStepperProps {
  onChange: (period: ReportPeriod) => void;
  period: ReportPeriod;
}

export function ReportPeriodStepper({
  onChange,
  period,
}: ReportPeriodStepperProps) {
  return (
    <PeriodStepper
      label={formatPeriod(period)}
      onStep={(step) => onChange(stepPeriod(period, step))}
      unitName={period.kind === 'custom' ? 'period' : period.kind}
    />
  );
}
