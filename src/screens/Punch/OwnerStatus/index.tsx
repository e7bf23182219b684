import type { CurrentShift } from '@/domain/attendance/currentShift';
import type { ShiftStatus } from '@/services/punch/loadShiftStatus';

import { StyleSheet } from 'react-native';

import { useServices } from '@/context/services';
import { useLocalNow } from '@/hooks/clock/useLocalNow';
import { useShiftStatus } from '@/hooks/punch/useShiftStatus';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { Column, LinkButton, Row, Typography } from '@/components/atoms';

import { formatDeviceTimeAndDay } from '@/domain/punch/labels';
import { formatDurationWithUnits } from '@/domain/time/format';

function describeShift(
  shift: CurrentShift,
  today: string,
  is24Hour: boolean,
): string {
  switch (shift.status) {
    case 'absent':
      return 'Not clocked in';
    case 'finished':
      return `Out since ${formatDeviceTimeAndDay(shift.outPunch, today, is24Hour)}`;
    case 'working':
      return `In since ${formatDeviceTimeAndDay(shift.inPunch, today, is24Hour)}`;
  }
}

function describeWorkedTime({
  shift,
  suggestedType,
  workedMin,
}: ShiftStatus): string {
  return shift.status === 'working' && suggestedType === 'in'
    ? 'Forgot to clock out?'
    : `${formatDurationWithUnits(workedMin)} today`;
}

export function OwnerStatus({ employeeId }: { employeeId: string }) {
  const navigation = useAppNavigation();
  const { uses24HourClock } = useServices();
  const { date: today } = useLocalNow();
  const status = useShiftStatus(employeeId);
  return (
    <Row style={styles.row}>
      <Column gap={0} isFlexible>
        {status && (
          <>
            <Typography
              tone={status.shift.status === 'working' ? 'success' : 'text'}
              variant="bodyStrong"
            >
              {describeShift(status.shift, today, uses24HourClock())}
            </Typography>
            <Typography isTabular tone="mutedText" variant="caption">
              {describeWorkedTime(status)}
            </Typography>
          </>
        )}
      </Column>
      <LinkButton
        label="My records"
        onPress={() => navigation.navigate('MyRecords')}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginVertical: -4, paddingHorizontal: 4 },
});
