import type { Control } from 'react-hook-form';
import type { GrantFields } from '@/domain/leave/schemas';
import type { getDefaultValues } from '../defaultValues';

import { useController } from 'react-hook-form';

import { DateTimeField } from '@/components/molecules';

import { getDefaultExpiry } from '../defaultValues';

interface ValidityFieldsProps {
  control: Control<ReturnType<typeof getDefaultValues>, unknown, GrantFields>;
}

/** An expiry of one year moves with the start date. */
export function ValidityFields({ control }: ValidityFieldsProps) {
  const { field: start } = useController({ control, name: 'grantedOn' });
  const { field: expiry, fieldState } = useController({
    control,
    name: 'expiresOn',
  });

  function changeStart(date: string) {
    if (expiry.value === getDefaultExpiry(start.value)) {
      expiry.onChange(getDefaultExpiry(date));
    }
    start.onChange(date);
  }

  return (
    <>
      <DateTimeField
        label="Valid from"
        mode="date"
        onChange={changeStart}
        value={start.value}
      />
      <DateTimeField
        errorMessage={fieldState.error?.message}
        hint="The last day on which this leave can be taken."
        label="Expires on"
        mode="date"
        onChange={expiry.onChange}
        value={expiry.value}
      />
    </>
  );
}
