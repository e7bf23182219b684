import type { RuleFormProps } from '@/components/templates';
import type { RoundingFields } from '@/domain/payRules/roundingForm';
import type { RuleChange } from '@/domain/payRules/versions';

import { zodResolver } from '@hookform/resolvers/zod';
import Scale from 'lucide-react-native/icons/scale';
import { useForm, useWatch } from 'react-hook-form';

import { ListCard, Notice, Section } from '@/components/molecules';
import { ExampleCard } from '@/components/organisms/payRules/ExampleCard';
import { FormSelectRow } from '@/components/organisms/payRules/FormSelectRow';
import { RuleFormLayout, RuleFormScreen } from '@/components/templates';

import {
  ROUNDING_DIRECTIONS,
  ROUNDING_UNITS_MIN,
} from '@/domain/attendance/payRules';
import {
  buildRoundingExample,
  getFavouredSide,
} from '@/domain/payRules/examples';
import { DIRECTION_LABELS, RULE_LABELS } from '@/domain/payRules/labels';
import {
  buildRoundingFields,
  roundingFormSchema,
} from '@/domain/payRules/roundingForm';
import { formatCount } from '@/utils/text';

import { BreakCard } from './BreakCard';

const UNIT_OPTIONS = ROUNDING_UNITS_MIN.map((unitMin) => ({
  label: formatCount(unitMin, 'minute'),
  value: String(unitMin),
}));

const DIRECTION_OPTIONS = ROUNDING_DIRECTIONS.map((value) => ({
  label: DIRECTION_LABELS[value],
  value,
}));

const ROUNDING_ROWS = [
  { name: 'roundUnitMin', options: UNIT_OPTIONS },
  { name: 'roundInDir', options: DIRECTION_OPTIONS },
  { name: 'roundOutDir', options: DIRECTION_OPTIONS },
] as const;

const FAVOURED_SIDE_NOTES = {
  employee:
    'This rounding always favours staff: it can add minutes, but never take them away.',
  employer:
    'This rounding always favours the employer: it can take minutes away, but never add them. Check that your local law allows it.',
};

function RoundingForm(props: RuleFormProps) {
  const { currentRules } = props.history;
  const { control, formState, handleSubmit } = useForm<
    RoundingFields,
    unknown,
    RuleChange['values']
  >({
    defaultValues: buildRoundingFields(currentRules),
    mode: 'onChange',
    resolver: zodResolver(roundingFormSchema),
  });
  const values = roundingFormSchema.safeParse(useWatch({ control })).data;
  const rules = values && { ...currentRules, ...values };
  const favouredSide = rules && getFavouredSide(rules);

  return (
    <RuleFormLayout
      {...props}
      handleSubmit={handleSubmit}
      isDirty={formState.isDirty}
    >
      <Section title="Rounding">
        <ListCard>
          {ROUNDING_ROWS.map((row) => (
            <FormSelectRow
              key={row.name}
              {...row}
              control={control}
              title={RULE_LABELS[row.name]}
            />
          ))}
        </ListCard>
      </Section>
      <Section title="Break">
        <BreakCard control={control} />
      </Section>
      <ExampleCard example={rules && buildRoundingExample(rules)} />
      {favouredSide && (
        <Notice
          icon={Scale}
          message={FAVOURED_SIDE_NOTES[favouredSide]}
          tone="warning"
        />
      )}
    </RuleFormLayout>
  );
}

export function RoundingRulesScreen() {
  return <RuleFormScreen form={RoundingForm} title="Rounding and breaks" />;
}
