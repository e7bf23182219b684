import type { RuleFormProps } from '@/components/templates';

import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';

import { Typography } from '@/components/atoms';
import { ListCard } from '@/components/molecules';
import { ExampleCard } from '@/components/organisms/payRules/ExampleCard';
import { FormSelectRow } from '@/components/organisms/payRules/FormSelectRow';
import { RuleFormLayout, RuleFormScreen } from '@/components/templates';

import { buildOvertimeExample } from '@/domain/payRules/examples';
import { RULE_LABELS, WEEKDAY_LABELS } from '@/domain/payRules/labels';
import {
  buildOvertimeFields,
  overtimeFormSchema,
} from '@/domain/payRules/overtimeForm';

import { ThresholdCard } from './ThresholdCard';

const WEEKDAY_OPTIONS = WEEKDAY_LABELS.map((label, index) => ({
  label,
  value: String(index + 1),
}));

function OvertimeForm(props: RuleFormProps) {
  const { currentRules } = props.history;
  const { control, formState, handleSubmit } = useForm({
    defaultValues: buildOvertimeFields(currentRules),
    mode: 'onChange',
    resolver: zodResolver(overtimeFormSchema),
  });
  const values = overtimeFormSchema.safeParse(useWatch({ control })).data;

  return (
    <RuleFormLayout
      {...props}
      handleSubmit={handleSubmit}
      isDirty={formState.isDirty}
    >
      <ThresholdCard
        control={control}
        label="Regular hours in a day"
        name="dailyThreshold"
        subtitle="For long days"
        suggestedHours="8"
        title={RULE_LABELS.dailyOvertimeThresholdMin}
      />
      <ThresholdCard
        control={control}
        label="Regular hours in a week"
        name="weeklyThreshold"
        subtitle="For long weeks"
        suggestedHours="40"
        title={RULE_LABELS.weeklyOvertimeThresholdMin}
      />
      <ListCard>
        <FormSelectRow
          control={control}
          name="weekStartDay"
          options={WEEKDAY_OPTIONS}
          title={RULE_LABELS.weekStartDay}
        />
      </ListCard>
      <ExampleCard
        example={values && buildOvertimeExample({ ...currentRules, ...values })}
      />
      <Typography tone="mutedText" variant="caption">
        Overtime shows in reports and exports. A minute counts only once, and
        leave never counts.
      </Typography>
    </RuleFormLayout>
  );
}

export function OvertimeRulesScreen() {
  return <RuleFormScreen form={OvertimeForm} title="Overtime" />;
}
