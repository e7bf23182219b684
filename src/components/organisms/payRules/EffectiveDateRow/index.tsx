import { StyleSheet } from 'react-native';

import { useServices } from '@/context/services';
import { useDateTimePicker } from '@/hooks/app/useDateTimePicker';

import { Touchable, Typography } from '@/components/atoms';

import { formatDate } from '@/domain/time/format';

const LABEL = 'Applies from';

/** Keeps the date inside the range that the repositories store. */
const MINIMUM_DATE = '2000-01-01';

interface EffectiveDateRowProps {
  onChange: (date: string) => void;
  today: string;
  value: string;
}

export function EffectiveDateRow({
  onChange,
  today,
  value,
}: EffectiveDateRowProps) {
  const { DateTimePicker } = useServices();
  const { openPicker, pickerProps } = useDateTimePicker(onChange);
  const valueText = value === today ? 'Today' : formatDate(value);

  return (
    <>
      <Touchable
        aria-label={`${LABEL}: ${valueText}`}
        onPress={openPicker}
        style={styles.row}
      >
        <Typography tone="mutedText" variant="caption">
          {LABEL}
        </Typography>
        <Typography tone="link" variant="bodyStrong">
          {valueText}
        </Typography>
      </Touchable>
      <DateTimePicker
        {...pickerProps}
        maximumDate={today}
        minimumDate={MINIMUM_DATE}
        mode="date"
        value={value}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginTop: -12,
  },
});
