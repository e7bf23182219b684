import type { Control, FieldPath, FieldValues } from 'react-hook-form';

import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Column, StatusPill, Touchable } from '@/components/atoms';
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
        placeholder="Type one, or pick below"
        returnKeyType="done"
      />
      <View style={styles.suggestions}>
        {suggestions.map((suggestion) => (
          <Touchable
            key={suggestion}
            onPress={() => field.onChange(suggestion)}
          >
            <StatusPill label={suggestion} tone="link" />
          </Touchable>
        ))}
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  suggestions: { columnGap: 8, flexDirection: 'row', flexWrap: 'wrap' },
});
