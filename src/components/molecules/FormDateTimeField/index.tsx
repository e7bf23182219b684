import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import type { DateTimeFieldProps } from '../DateTimeField';

import { useController } from 'react-hook-form';

import { DateTimeField } from '../DateTimeField';

interface FormDateTimeFieldProps<
  Values extends FieldValues,
  Output,
> extends Omit<DateTimeFieldProps, 'errorMessage' | 'onChange' | 'value'> {
  control: Control<Values, unknown, Output>;
  /** The path of a `yyyy-MM-dd` or `HH:mm` field. */
  name: FieldPath<Values>;
}

export function FormDateTimeField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FormDateTimeFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <DateTimeField
      {...fieldProps}
      errorMessage={fieldState.error?.message}
      onChange={field.onChange}
      value={field.value}
    />
  );
}
