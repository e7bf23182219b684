import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import type { TextBoxProps } from '@/components/atoms';

import { useController } from 'react-hook-form';

import { TextBox, Typography } from '@/components/atoms';

import { LabelledField } from '../LabelledField';

interface FormTextFieldProps<
  Values extends FieldValues,
  Output,
> extends TextBoxProps {
  control: Control<Values, unknown, Output>;
  hint?: string;
  label: string;
  /** The path of a string field. */
  name: FieldPath<Values>;
  /** Shown after the value, such as `min`. */
  unit?: string;
}

export function FormTextField<Values extends FieldValues, Output>({
  control,
  hint,
  label,
  name,
  unit,
  ...inputProps
}: FormTextFieldProps<Values, Output>) {
  const {
    field: { onBlur, onChange, ref, value },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <LabelledField errorMessage={error?.message} hint={hint} label={label}>
      <TextBox
        aria-label={label}
        trailing={
          unit ? <Typography tone="mutedText">{unit}</Typography> : null
        }
        {...inputProps}
        hasError={error !== undefined}
        onBlur={onBlur}
        onChangeText={onChange}
        ref={ref}
        value={value}
      />
    </LabelledField>
  );
}
