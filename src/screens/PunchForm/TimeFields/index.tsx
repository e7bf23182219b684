import type { Control } from 'react-hook-form';
import type { PunchFields } from '@/domain/attendance/correctionSchemas';
import type { Punch } from '@/domain/attendance/types';

import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useLocalNow } from '@/hooks/clock/useLocalNow';

import { DateTimeField } from '@/components/molecules';

import { findPairingDate } from '@/domain/attendance/punchTime';
import { formatClockTime } from '@/domain/time/format';
import { HOUR_MS } from '@/domain/time/units';

/** For a missing punch, the picker opens this far from its counterpart. */
const TYPICAL_SHIFT_MS = 8 * HOUR_MS;

const MIN_DATE_WIDTH = 156;
const MIN_TIME_WIDTH = 116;

interface TimeFieldsProps {
  control: Control<PunchFields>;
  counterpart?: Punch;
}

function getPickerStartTime({ rawTime, type, utcOffsetMin }: Punch): string {
  const distanceMs = type === 'in' ? TYPICAL_SHIFT_MS : -TYPICAL_SHIFT_MS;
  return formatClockTime(rawTime + distanceMs, utcOffsetMin);
}

export function TimeFields({ control, counterpart }: TimeFieldsProps) {
  const now = useLocalNow();
  const { fontScale } = useWindowDimensions();
  const { field: date } = useController({ control, name: 'date' });
  const { field: time, fieldState } = useController({
    control,
    name: 'clockTime',
  });
  const [initialDate] = useState(date.value);
  const [isDateChosen, setIsDateChosen] = useState(false);
  const hasTime = time.value !== '';
  const pickerStartTime = counterpart
    ? getPickerStartTime(counterpart)
    : formatClockTime(now.time, now.utcOffsetMin);

  function changeDate(newDate: string) {
    setIsDateChosen(true);
    date.onChange(newDate);
  }

  /** Until a date is chosen, the date follows the time across midnight. */
  function changeTime(clockTime: string) {
    time.onChange(clockTime);
    if (counterpart && !isDateChosen) {
      date.onChange(findPairingDate(counterpart, clockTime) ?? initialDate);
    }
  }

  return (
    <View style={styles.row}>
      <View style={{ flexBasis: MIN_DATE_WIDTH * fontScale, flexGrow: 1 }}>
        <DateTimeField
          label="Date"
          maximumDate={now.date}
          mode="date"
          onChange={changeDate}
          value={date.value}
        />
      </View>
      <View style={{ flexBasis: MIN_TIME_WIDTH * fontScale, flexGrow: 1 }}>
        <DateTimeField
          errorMessage={fieldState.error?.message}
          label="Time"
          mode="time"
          onChange={changeTime}
          placeholder={hasTime ? undefined : 'Choose'}
          value={hasTime ? time.value : pickerStartTime}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
});
