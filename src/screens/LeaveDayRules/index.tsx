import type { RuleFormProps } from '@/components/templates';

import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';

import { FormTextField } from '@/components/molecules';
import { ExampleCard } from '@/components/organisms/payRules/ExampleCard';
import { RuleFormLayout, RuleFormScreen } from '@/components/templates';

import { buildLeaveDayExample } from '@/domain/payRules/examples';
import {
  buildLeaveDayFields,
  leaveDayFormSchema,
} from '@/domain/payRules/leaveDayForm';

function LeaveDayForm(props: RuleFormProps) {
  const { currentRules } = props.history;
  const { control, formState, handleSubmit } = useForm({
    defaultValues: buildLeaveDayFields(currentRules),
    mode: 'onChange',
    resolver: zodResolver(leaveDayFormSchema),
  });
  const values = leaveDayFormSchema.safeParse(useWatch({ control })).data;

  return (
    <RuleFormLayout
      {...props}
      handleSubmit={handleSubmit}
      isDirty={formState.isDirty}
    >
      <FormTextField
        control={control}
        hint="Leave balances are kept in days, so they don’t change."
        inputMode="decimal"
        label="Hours in a day of leave"
        name="leaveDayHours"
        unit="h"
      />
      <ExampleCard
        example={values && buildLeaveDayExample({ ...currentRules, ...values })}
      />
    </RuleFormLayout>
  );
}

export function LeaveDayRulesScreen() {
  return <RuleFormScreen form={LeaveDayForm} title="Leave-day hours" />;
}
