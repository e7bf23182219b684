import type { PunchEntry } from '@/domain/attendance/punchLog';
import type { DayFlag } from '@/domain/attendance/types';
import type { WorkDayDetail } from '@/services/attendance/loadWorkDayDetail';

import { useAppNavigation } from '@/navigation/useAppNavigation';

import {
  Button,
  Card,
  Column,
  IconCircle,
  Row,
  Typography,
} from '@/components/atoms';
import { FLAG_ICONS } from '@/components/organisms/attendance/appearance';

import { DAY_FLAG_LABELS } from '@/domain/attendance/labels';

import { explainFlag } from './explainFlag';

interface FlagCardProps {
  detail: WorkDayDetail;
  entry: PunchEntry;
  flag: DayFlag;
}

export function FlagCard({ detail, entry, flag }: FlagCardProps) {
  const navigation = useAppNavigation();
  const { date, day, employeeId } = detail;
  const { counterpart, punch } = entry;
  const { icon, tone } = FLAG_ICONS[flag];
  const { fix, fixLabel, message } = explainFlag(flag, punch, detail);
  const fixActions = {
    addPunch: () => navigation.navigate('PunchForm', { counterpart: punch }),
    editPunch: () =>
      navigation.navigate('PunchForm', { counterpart, editedPunch: punch }),
    openLeave: () => navigation.navigate('EmployeeLeave', { date, employeeId }),
  };
  return (
    <Card>
      <Row>
        <IconCircle icon={icon} tone={day?.isChecked ? 'mutedText' : tone} />
        <Column gap={2} isFlexible>
          <Typography role="heading" variant="bodyStrong">
            {DAY_FLAG_LABELS[flag]}
          </Typography>
          <Typography tone="mutedText" variant="caption">
            {message}
          </Typography>
        </Column>
      </Row>
      <Button
        label={fixLabel}
        onPress={fixActions[fix]}
        variant={day?.isChecked ? 'secondary' : 'primary'}
      />
    </Card>
  );
}
