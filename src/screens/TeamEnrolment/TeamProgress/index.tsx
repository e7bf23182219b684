import type { Employee } from '@/domain/employees/types';

import UserCheck from 'lucide-react-native/icons/user-check';
import Users from 'lucide-react-native/icons/users';
import { StyleSheet } from 'react-native';

import {
  Avatar,
  Card,
  Column,
  LiveText,
  ProgressTrack,
  StatusPill,
  Typography,
} from '@/components/atoms';
import { StateMessage, StatRow } from '@/components/molecules';

import { describeEmployee } from '@/domain/employees/labels';
import { formatCount } from '@/utils/text';

interface TeamProgressProps {
  /** The employees who are still to enrol, the next one first. */
  queue: Employee[];
  skippedCount: number;
  teamSize: number;
}

function NextEmployee({ employee }: { employee: Employee }) {
  return (
    <Column gap={8} isCentered style={styles.nextEmployee}>
      <Avatar name={employee.name} size={88} />
      <StatusPill label="Next up" tone="link" />
      <LiveText isCentered variant="title">
        {employee.name}
      </LiveText>
      <Typography tone="mutedText">{describeEmployee(employee)}</Typography>
    </Column>
  );
}

function FinishedMessage({ skippedCount }: { skippedCount: number }) {
  return skippedCount === 0 ? (
    <StateMessage
      icon={UserCheck}
      message="The whole team can now clock in by face."
      title="Everyone is enrolled"
      tone="success"
    />
  ) : (
    <StateMessage
      icon={UserCheck}
      message={`You skipped ${formatCount(skippedCount, 'person', 'people')}. Enrol them later, or give them a QR card or PIN.`}
      title="That’s everyone for now"
    />
  );
}

export function TeamProgress({
  queue,
  skippedCount,
  teamSize,
}: TeamProgressProps) {
  if (teamSize === 0) {
    return (
      <StateMessage
        icon={Users}
        message="Add or activate an employee first."
        title="Nobody to enrol"
      />
    );
  }
  const enrolledCount = teamSize - queue.length - skippedCount;
  return (
    <>
      <Card>
        <StatRow
          stats={[
            {
              label: 'Enrolled',
              tone: 'success',
              value: `${enrolledCount} of ${teamSize}`,
            },
            { label: 'To go', value: String(queue.length) },
            { label: 'Skipped', value: String(skippedCount) },
          ]}
        />
        <ProgressTrack
          fraction={enrolledCount / teamSize}
          label="Faces enrolled"
        />
      </Card>
      {queue.length > 0 ? (
        <NextEmployee employee={queue[0]} />
      ) : (
        <FinishedMessage skippedCount={skippedCount} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  nextEmployee: { flexGrow: 1 },
});
