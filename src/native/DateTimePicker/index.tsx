import type { Zone } from 'luxon';
import type { DateTimePickerProps } from '@/platform/dateTimePicker';

import { DateTime } from 'luxon';
import DateTimePickerModal from 'react-native-modal-datetime-picker';

import { parseTimeZone } from '@/domain/time/localTime';
import { PICKER_VALUE_FORMATS } from '@/platform/dateTimePicker';

import { clock } from '../clock';
import { useStableCallback } from '../useStableCallback';

/** iOS ignores `is24Hour` and takes the hour cycle from the locale. */
const LOCALE_WITH_24_HOURS = 'en-GB';

/** Midnight does not exist on every date in every zone, whereas noon does. */
function parseDate(date: string, zone: Zone): Date {
  return DateTime.fromISO(`${date}T12:00`, { zone }).toJSDate();
}

function parseTime(time: string, zone: Zone): Date {
  return DateTime.fromISO(`2001-01-02T${time}`, { zone }).toJSDate();
}

/** Names the zone in every conversion, because Hermes' local zone can be stale. */
export function DateTimePicker({
  colorScheme,
  isVisible,
  maximumDate,
  minimumDate,
  mode,
  onCancel,
  onConfirm,
  value,
}: DateTimePickerProps) {
  const isDateMode = mode === 'date';
  // Android shows date limits in the device's zone. In GMT, every time of day exists.
  const timeZoneName = isDateMode ? clock.getTimeZone() : 'GMT';
  const zone = parseTimeZone(timeZoneName);

  function parseLimit(limit: string | undefined) {
    return isDateMode && limit ? parseDate(limit, zone) : undefined;
  }

  // On Android, the modal keeps the callbacks that it was opened with.
  const handleCancel = useStableCallback(onCancel);
  const handleConfirm = useStableCallback((date: Date) => {
    const dateTime = DateTime.fromJSDate(date, { zone });
    onConfirm(
      dateTime
        .setLocale(LOCALE_WITH_24_HOURS)
        .toFormat(PICKER_VALUE_FORMATS[mode]),
    );
  });

  return (
    <DateTimePickerModal
      date={isDateMode ? parseDate(value, zone) : parseTime(value, zone)}
      is24Hour
      isDarkModeEnabled={colorScheme === 'dark'}
      isVisible={isVisible}
      locale={LOCALE_WITH_24_HOURS}
      maximumDate={parseLimit(maximumDate)}
      minimumDate={parseLimit(minimumDate)}
      mode={mode}
      onCancel={handleCancel}
      onConfirm={handleConfirm}
      themeVariant={colorScheme}
      timeZoneName={timeZoneName}
    />
  );
}
