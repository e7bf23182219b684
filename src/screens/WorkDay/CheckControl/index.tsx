import type { WorkDay } from '@/domain/attendance/types';

import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';

import {
  useCheckDay,
  useUncheckDay,
} from '@/hooks/attendance/useDayCorrections';

import {
  Button,
  Column,
  IconCircle,
  LinkButton,
  LiveText,
  Row,
  Typography,
} from '@/components/atoms';
import { ConfirmDialog } from '@/components/organisms';

import { isMissingPunchFlag } from '@/domain/attendance/punchLog';
import { formatDurationWithUnits } from '@/domain/time/format';

function describeCheck({ flags, openPunch }: WorkDay): string {
  if (flags.some(isMissingPunchFlag)) {
    return 'Time without both punches stays unpaid';
  }
  return openPunch ? 'Until this shift ends' : 'The hours count as shown';
}

/** Marks a flagged day as checked, or undoes the mark. */
export function CheckControl({
  day,
  employeeId,
}: {
  day: WorkDay;
  employeeId: string;
}) {
  const checkMutation = useCheckDay();
  const uncheckMutation = useUncheckDay({ date: day.date, employeeId });
  const [isConfirming, setIsConfirming] = useState(false);

  function saveCheck() {
    setIsConfirming(false);
    checkMutation.mutate(day);
  }

  if (day.isChecked) {
    return (
      <Row>
        <IconCircle icon={Check} tone="success" />
        <Column gap={0} isFlexible>
          <LiveText variant="bodyStrong">Checked</LiveText>
          <Typography tone="mutedText" variant="caption">
            {describeCheck(day)}
          </Typography>
        </Column>
        <LinkButton label="Undo" onPress={uncheckMutation.mutate} />
      </Row>
    );
  }
  return (
    <>
      <Button
        icon={Check}
        isBusy={checkMutation.isPending}
        label="Mark as checked"
        onPress={
          day.flags.some(isMissingPunchFlag)
            ? () => setIsConfirming(true)
            : saveCheck
        }
        variant="secondary"
      />
      {isConfirming && (
        <ConfirmDialog
          confirmLabel="Leave unpaid"
          isDestructive
          message={`A punch is still missing, so this day counts as ${formatDurationWithUnits(day.workedMin)} worked. The time without both a clock-in and a clock-out stays unpaid, and you won’t be reminded again.`}
          onCancel={() => setIsConfirming(false)}
          onConfirm={saveCheck}
          title="Leave this time unpaid?"
        />
      )}
    </>
  );
}
