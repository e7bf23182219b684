import type { CurrentShift } from '@/domain/attendance/currentShift';
import type { EmployeeOverview } from '@/services/employees/loadEmployeeOverview';

import { StyleSheet } from 'react-native';

import { useSettings } from '@/context/settings';
import { useLocalNow } from '@/hooks/clock/useLocalNow';

import {
  Avatar,
  Card,
  Column,
  Row,
  StatusPill,
  Typography,
} from '@/components/atoms';
import { Notice } from '@/components/molecules';

import { formatPunchTime } from '@/domain/attendance/formatPunchTime';

function ShiftPill({ shift }: { shift: CurrentShift }) {
  const { date } = useLocalNow();
  switch (shift.status) {
    case 'absent':
      return <StatusPill label="Not in today" tone="mutedText" />;
    case 'finished':
      return (
        <StatusPill
          label={`Finished at ${formatPunchTime(shift.outPunch, date)}`}
          tone="link"
        />
      );
    case 'working':
      return (
        <StatusPill
          label={`In since ${formatPunchTime(shift.inPunch, date)}`}
          tone="success"
        />
      );
  }
}

export function ProfileCard({ overview }: { overview: EmployeeOverview }) {
  const { employee, shift } = overview;
  const { mode, ownerEmployeeId } = useSettings();
  return (
    <>
      <Card style={styles.card}>
        <Avatar
          name={employee.name}
          size={72}
          tone={employee.active ? 'link' : 'mutedText'}
        />
        <Column gap={4}>
          <Typography isCentered variant="heading">
            {employee.name}
          </Typography>
          <Typography isCentered tone="mutedText" variant="caption">
            Code {employee.code}
          </Typography>
        </Column>
        <Row gap={8} style={styles.pills}>
          {!employee.active && <StatusPill label="Inactive" tone="mutedText" />}
          {(employee.active || shift.status !== 'absent') && (
            <ShiftPill shift={shift} />
          )}
        </Row>
      </Card>
      {mode === 'personal' && ownerEmployeeId !== employee.id && (
        <Notice message="This is a personal device, so only its owner can punch on it." />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: 8, paddingVertical: 20 },
  pills: { flexWrap: 'wrap', justifyContent: 'center' },
});
