import type { Control } from 'react-hook-form';
import type { OvertimeFields } from '@/domain/payRules/overtimeForm';
import type { RuleChange } from '@/domain/payRules/versions';

import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Card, TextBox, Typography } from '@/components/atoms';
import { LabelledField, SwitchRow } from '@/components/molecules';

interface ThresholdCardProps {
  control: Control<OvertimeFields, unknown, RuleChange['values']>;
  label: string;
  name: 'dailyThreshold' | 'weeklyThreshold';
  subtitle: string;
  /** Fills the input when the switch is turned on. */
  suggestedHours: string;
  title: string;
}

export function ThresholdCard({
  control,
  label,
  name,
  suggestedHours,
  ...rowProps
}: ThresholdCardProps) {
  const { field, fieldState } = useController({ control, name });
  const hours = field.value;
  return (
    <Card style={[styles.card, hours === null && styles.collapsedCard]}>
      <SwitchRow
        isOn={hours !== null}
        onChange={(isOn) => field.onChange(isOn ? suggestedHours : null)}
        {...rowProps}
      />
      {hours !== null && (
        <LabelledField errorMessage={fieldState.error?.message} label={label}>
          <TextBox
            aria-label={label}
            hasError={fieldState.invalid}
            inputMode="decimal"
            onChangeText={field.onChange}
            trailing={<Typography tone="mutedText">h</Typography>}
            value={hours}
          />
        </LabelledField>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: 0 },
  collapsedCard: { paddingBottom: 0 },
});
