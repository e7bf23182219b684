import type { DateTimePickerProps } from '@/platform/dateTimePicker';
import type { FieldTextProps } from '../LabelledField';

import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { useServices } from '@/context/services';
import { useTheme } from '@/context/theme';

import { Column, FieldFrame, Touchable, Typography } from '@/components/atoms';

import { formatDate } from '@/domain/time/format';

import { LabelledField } from '../LabelledField';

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
  ...pickerProps
}: DateTimeFieldProps) {
  const { DateTimePicker } = useServices();
  const { colors, colorScheme } = useTheme();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const { mode, value } = pickerProps;
  const valueText =
    placeholder ?? (mode === 'date' ? formatDate(value) : value);
  const Icon = mode === 'date' ? Calendar : Clock;

  function openPicker() {
    Keyboard.dismiss();
    setIsPickerVisible(true);
  }

  function confirmValue(newValue: string) {
    setIsPickerVisible(false);
    onChange(newValue);
  }

  return (
    <LabelledField errorMessage={errorMessage} hint={hint} label={label}>
      <Column gap={0}>
        <Touchable aria-label={`${label}: ${valueText}`} onPress={openPicker}>
          <FieldFrame
            hasError={errorMessage !== undefined}
            isFocused={isPickerVisible}
          >
            <Column isFlexible>
              <Typography isTabular tone={placeholder ? 'mutedText' : 'text'}>
                {valueText}
              </Typography>
            </Column>
            <Icon color={colors.link} size={18} />
          </FieldFrame>
        </Touchable>
        <DateTimePicker
          {...pickerProps}
          colorScheme={colorScheme}
          isVisible={isPickerVisible}
          onCancel={() => setIsPickerVisible(false)}
          onConfirm={confirmValue}
        />
      </Column>
    </LabelledField>
  );
}
