import type { Control, FieldPath, FieldValues } from 'react-hook-form';

import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Column, Row, StatusPill, Touchable } from '@/components/atoms';
import { FormTextField } from '@/components/molecules';

interface ReasonFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** Common reasons. One tap enters one. */
  suggestions: string[];
}

export function ReasonField<Values extends FieldValues, Output>({
  control,
  name,
  suggestions,
}: ReasonFieldProps<Values, Output>) {
  const { field } = useController({ control, name });
  return (
    <Column gap={0}>
      <FormTextField
        control={control}
        label="Reason"
        name={name}
        placeholder="Kept with the correction"
        returnKeyType="done"
      />
      <Row gap={0} style={styles.suggestions}>
        {suggestions.map((suggestion) => (
          <Touchable
            key={suggestion}
            onPress={() => field.onChange(suggestion)}
          >
            <StatusPill label={suggestion} tone="link" />
          </Touchable>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  suggestions: { columnGap: 8, flexWrap: 'wrap' },
});
