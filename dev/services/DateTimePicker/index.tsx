import type { DateTimePickerProps } from '@/platform/dateTimePicker';

import { DateTime } from 'luxon';
import { useState } from 'react';

import { Button, TextBox } from '@/components/atoms';
import { ModalSheet } from '@/components/organisms';

import { ALL_DATES, isDateInRange } from '@/domain/time/dates';
import { PICKER_VALUE_FORMATS } from '@/platform/dateTimePicker';

import { DateGrid } from './DateGrid';
import { TimeGrid } from './TimeGrid';

function PickerSheet({
  maximumDate = ALL_DATES.endDate,
  minimumDate = ALL_DATES.startDate,
  mode,
  onCancel,
  onConfirm,
  value,
}: DateTimePickerProps) {
  const [text, setText] = useState(value);
  const range = { endDate: maximumDate, startDate: minimumDate };
  const format = PICKER_VALUE_FORMATS[mode];
  const isWellFormed =
    DateTime.fromFormat(text, format, { zone: 'utc' }).toFormat(format) ===
    text;
  const isValid =
    isWellFormed && (mode === 'time' || isDateInRange(text, range));
  const selectedValue = isWellFormed ? text : value;

  return (
    <ModalSheet
      footer={
        <Button
          isDisabled={!isValid}
          label="OK"
          onPress={() => onConfirm(text)}
        />
      }
      onClose={onCancel}
      title={`Select ${mode}`}
    >
      <TextBox
        aria-label="Picker value"
        hasError={!isValid}
        onChangeText={setText}
        placeholder={format}
        value={text}
      />
      {mode === 'date' ? (
        <DateGrid
          date={selectedValue}
          key={selectedValue}
          onChange={setText}
          range={range}
        />
      ) : (
        <TimeGrid onChange={setText} time={selectedValue} />
      )}
    </ModalSheet>
  );
}

export function DateTimePicker(props: DateTimePickerProps) {
  return props.isVisible ? <PickerSheet {...props} /> : null;
}
