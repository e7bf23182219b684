import type { DayFlag, Punch } from '@/domain/attendance/types';
import type { WorkDayDetail } from '@/services/attendance/loadWorkDayDetail';

import { useAppNavigation } from '@/navigation/useAppNavigation';

import { Button, Card, IconCircle, Row, Typography } from '@/components/atoms';
import { FLAG_ICONS } from '@/components/attendance/appearance';

import { DAY_FLAG_LABELS } from '@/domain/attendance/labels';

import { explainFlag } from './explainFlag';

interface FlagCardProps {
  detail: WorkDayDetail;
  flag: DayFlag;
  punch: Punch;
}

export function FlagCard({ detail, flag, punch }: FlagCardProps) {
  const navigation = useAppNavigation();
  const { date, day, employeeId } = detail;
  const { icon, tone } = FLAG_ICONS[flag];
  const { fix, fixLabel, message } = explainFlag(flag, punch, detail);
  const fixActions = {
    addPunch: () => navigation.navigate('PunchForm', { unpairedPunch: punch }),
    editPunch: () => navigation.navigate('PunchForm', { editedPunch: punch }),
    openLeave: () => navigation.navigate('EmployeeLeave', { date, employeeId }),
  };
  return (
    <Card>
      <Row>
        <IconCircle icon={icon} tone={day?.isChecked ? 'mutedText' : tone} />
        <Typography role="heading" variant="bodyStrong">
          {DAY_FLAG_LABELS[flag]}
        </Typography>
      </Row>
      <Typography tone="mutedText">{message}</Typography>
      <Button
        label={fixLabel}
        onPress={fixActions[fix]}
        variant={day?.isChecked ? 'secondary' : 'primary'}
      />
    </Card>
  );
}
