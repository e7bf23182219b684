import type { Control, FieldPath, FieldValues } from 'react-hook-form';

import { useController } from 'react-hook-form';

import { SelectRow } from '@/components/organisms';

interface FormSelectRowProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  /** The path of a string field. */
  name: FieldPath<Values>;
  options: readonly { label: string; value: string }[];
  title: string;
}

export function FormSelectRow<Values extends FieldValues, Output>({
  control,
  name,
  ...rowProps
}: FormSelectRowProps<Values, Output>) {
  const { field } = useController({ control, name });
  return (
    <SelectRow<string>
      {...rowProps}
      onChange={field.onChange}
      value={field.value}
    />
  );
}
