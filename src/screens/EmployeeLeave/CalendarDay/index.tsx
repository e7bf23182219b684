import type { DateData } from 'react-native-calendars';
import type { Theme } from '@/assets/theme';
import type { CalendarState } from '../calendarContext';

import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/context/theme';

import { Touchable, Typography } from '@/components/atoms';

import { BRAND_COLORS, getTint, RADII } from '@/assets/theme';
import { isWeekend } from '@/domain/time/dates';
import { formatDate } from '@/domain/time/format';

import { useCalendarState } from '../calendarContext';

function getDayColors(date: string, state: CalendarState, theme: Theme) {
  const { colors } = theme;
  if (isWeekend(date)) {
    return { label: colors.disabledText };
  }
  if (date === state.selectedDate) {
    return { fill: colors.buttonFill, label: BRAND_COLORS.white };
  }
  return state.records.leaveDaysByDate.has(date)
    ? { fill: getTint(theme, 'warning'), label: colors.warning }
    : { label: colors.text };
}

function describeDay(date: string, { records }: CalendarState): string {
  const leaveDays = records.leaveDaysByDate.get(date);
  return [
    formatDate(date, 'longWeekdayDate'),
    leaveDays === 1 && 'on leave',
    leaveDays === 0.5 && 'half day of leave',
    records.punchedDates.has(date) && 'punched',
  ]
    .filter(Boolean)
    .join(', ');
}

export function CalendarDay({ date: dateData }: { date?: DateData }) {
  const theme = useTheme();
  const state = useCalendarState();
  if (dateData === undefined) {
    return null;
  }

  const date = dateData.dateString;
  const isSelected = date === state.selectedDate;
  const leaveDays = state.records.leaveDaysByDate.get(date);
  const { fill, label: color } = getDayColors(date, state, theme);
  const borderColor =
    date === state.today ? theme.colors.accent : 'transparent';
  return (
    <Touchable
      aria-checked={isSelected}
      aria-label={describeDay(date, state)}
      disabled={isWeekend(date)}
      onPress={() => state.onSelect(date)}
      role="radio"
      style={[styles.day, { backgroundColor: fill, borderColor }]}
    >
      <Typography
        maxFontSizeMultiplier={1.3}
        style={{ color }}
        variant={leaveDays || isSelected ? 'bodyStrong' : 'body'}
      >
        {dateData.day}
      </Typography>
      {leaveDays === 0.5 && (
        <Typography
          allowFontScaling={false}
          style={[styles.halfMark, { color }]}
          variant="pill"
        >
          ½
        </Typography>
      )}
      {state.records.punchedDates.has(date) && (
        <View
          style={[
            styles.dot,
            { backgroundColor: isSelected ? color : theme.colors.success },
          ]}
        />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  day: {
    alignItems: 'center',
    alignSelf: 'stretch',
    borderRadius: RADII.input,
    borderWidth: 1,
  },
  dot: {
    borderRadius: RADII.pill,
    bottom: 5,
    height: 5,
    position: 'absolute',
    width: 5,
  },
  halfMark: { position: 'absolute', right: 3, top: 0 },
});
