import type { ReactNode } from 'react';
import type { CalendarState } from '../calendarContext';

import { StyleSheet, View } from 'react-native';
import { Calendar } from 'react-native-calendars';

import { Card, Row, StatusPill } from '@/components/atoms';

import { CalendarContext } from '../calendarContext';
import { CalendarDay } from '../CalendarDay';
import { CalendarHeader } from '../CalendarHeader';

const MONDAY = 1;
const CALENDAR_THEME = {
  calendarBackground: 'transparent',
  weekVerticalMargin: 0,
};

export function LeaveCalendar({
  children,
  ...calendarState
}: CalendarState & { children: ReactNode }) {
  return (
    <Card style={styles.card}>
      <CalendarContext value={calendarState}>
        <View style={styles.grid}>
          <Calendar
            customHeader={CalendarHeader}
            dayComponent={CalendarDay}
            firstDay={MONDAY}
            hideExtraDays
            initialDate={calendarState.month.startDate}
            theme={CALENDAR_THEME}
          />
        </View>
      </CalendarContext>
      {children}
      <Row aria-hidden gap={8} style={styles.legend}>
        <StatusPill label="• Punched" tone="success" />
        <StatusPill label="Leave" tone="warning" />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 4 },
  // Widens the days into the card's padding, towards a full touch target.
  grid: { marginHorizontal: -12 },
  legend: { justifyContent: 'center' },
});
