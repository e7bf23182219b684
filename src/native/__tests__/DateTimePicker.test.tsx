import type { DateTimePickerProps } from '@/platform/dateTimePicker';

import SystemPicker from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DateTime } from 'luxon';
import { Platform } from 'react-native';
import { getTimeZone } from 'react-native-localize';

import { DateTimePicker } from '../DateTimePicker';

jest.useFakeTimers();

const onCancel = jest.fn();
const onConfirm = jest.fn();

function createPicker(props: Partial<DateTimePickerProps> = {}) {
  return (
    <DateTimePicker
      colorScheme="dark"
      isVisible
      mode="date"
      onCancel={onCancel}
      onConfirm={onConfirm}
      value="2026-03-29"
      {...props}
    />
  );
}

function getSystemProps() {
  return screen.UNSAFE_getByType(SystemPicker).props;
}

/** Returns `date` as the system picker displays it. */
function toDisplayedTime(date: Date): DateTime {
  return DateTime.fromJSDate(date, {
    zone: getSystemProps().timeZoneName ?? getTimeZone(),
  });
}

function confirmSelection(fields: Parameters<DateTime['set']>[0]) {
  const { onChange, value } = getSystemProps();
  act(() =>
    onChange({ type: 'set' }, toDisplayedTime(value).set(fields).toJSDate()),
  );
  if (Platform.OS === 'ios') {
    fireEvent.press(screen.getByText('Confirm'));
  }
}

function cancelSelection() {
  if (Platform.OS === 'ios') {
    fireEvent.press(screen.getByText('Cancel'));
  } else {
    act(() => getSystemProps().onChange({ type: 'dismissed' }));
  }
}

describe.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago'])(
  'after the device zone changes to %s',
  (zone) => {
    beforeEach(() => {
      jest.mocked(getTimeZone).mockReturnValue(zone);
    });

    it('displays the date', () => {
      render(createPicker({ value: '2026-03-29' }));

      expect(toDisplayedTime(getSystemProps().value).toISODate()).toBe(
        '2026-03-29',
      );
    });

    it('displays the time', () => {
      render(createPicker({ mode: 'time', value: '23:05' }));

      expect(toDisplayedTime(getSystemProps().value).toFormat('HH:mm')).toBe(
        '23:05',
      );
    });

    it('confirms the selected date', () => {
      render(createPicker());

      confirmSelection({ day: 1, hour: 0, month: 4 });

      expect(onConfirm).toHaveBeenCalledWith('2026-04-01');
    });

    it('confirms the selected time in 24-hour form', () => {
      render(createPicker({ mode: 'time', value: '09:00' }));

      confirmSelection({ hour: 18, minute: 7 });

      expect(onConfirm).toHaveBeenCalledWith('18:07');
    });

    it.each(['maximumDate', 'minimumDate'])(
      'passes %s in the device zone',
      (propName) => {
        render(createPicker({ [propName]: '2026-03-29' }));

        expect(
          DateTime.fromJSDate(getSystemProps()[propName], { zone }).toISODate(),
        ).toBe('2026-03-29');
      },
    );
  },
);

it('passes a date as noon in a fixed-offset device zone', () => {
  jest.mocked(getTimeZone).mockReturnValueOnce('GMT+05:30');

  render(createPicker({ value: '2026-03-29' }));

  expect(getSystemProps().value).toEqual(new Date('2026-03-29T12:00+05:30'));
});

it('reports a cancellation', () => {
  render(createPicker());

  cancelSelection();

  expect(onCancel).toHaveBeenCalledTimes(1);
});

it('calls the latest onConfirm', () => {
  render(createPicker({ onConfirm: jest.fn() }));
  screen.rerender(createPicker({ onConfirm }));

  confirmSelection({ day: 30 });

  expect(onConfirm).toHaveBeenCalledWith('2026-03-30');
});
