import type { DateTimePickerProps } from '@/platform/dateTimePicker';
import type { FieldTextProps } from '../LabelledField';

import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';

import { useServices } from '@/context/services';
import { useDateTimePicker } from '@/hooks/app/useDateTimePicker';

import { Column } from '@/components/atoms';

import { formatDate } from '@/domain/time/format';

import { LabelledField } from '../LabelledField';
import { PickerField } from '../PickerField';

export interface DateTimeFieldProps
  extends
    FieldTextProps,
    Pick<
      DateTimePickerProps,
      'maximumDate' | 'minimumDate' | 'mode' | 'value'
    > {
  onChange: (value: string) => void;
  /** Set while nothing is chosen. It is shown in place of `value`, where the picker then opens. */
  placeholder?: string;
}

/** Shows a date or a time, and opens the system's picker for it. */
export function DateTimeField({
  errorMessage,
  hint,
  label,
  onChange,
  placeholder,
  ...valueProps
}: DateTimeFieldProps) {
  const { DateTimePicker } = useServices();
  const { openPicker, pickerProps } = useDateTimePicker(onChange);
  const { mode, value } = valueProps;
  const valueText =
    placeholder ?? (mode === 'date' ? formatDate(value) : value);

  return (
    <LabelledField errorMessage={errorMessage} hint={hint} label={label}>
      <Column gap={0}>
        <PickerField
          hasError={errorMessage !== undefined}
          icon={mode === 'date' ? Calendar : Clock}
          isOpen={pickerProps.isVisible}
          isPlaceholder={placeholder !== undefined}
          label={label}
          onPress={openPicker}
          text={valueText}
        />
        <DateTimePicker {...valueProps} {...pickerProps} />
      </Column>
    </LabelledField>
  );
}
