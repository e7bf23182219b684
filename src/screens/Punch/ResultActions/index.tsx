import type { ResultStep } from '@/store/punchFlow/types';

import { useSettings } from '@/context/settings';

import { Button, Column } from '@/components/atoms';
import { DoubleTapGuard } from '@/components/molecules';

import { getFollowUpRequest } from '@/domain/punch/followUp';
import { getAnswerLabels } from '@/domain/punch/resultMessages';

interface ResultActionsProps {
  onConfirm: () => void;
  onDismiss: () => void;
  step: ResultStep;
}

export function ResultActions({
  onConfirm,
  onDismiss,
  step: { request, result },
}: ResultActionsProps) {
  const isKiosk = useSettings().mode === 'kiosk';
  const isQuestion = getFollowUpRequest(request, result) !== null;

  if (!isQuestion) {
    return (
      <Button
        label={isKiosk ? 'Next person' : 'Done'}
        onPress={onDismiss}
        variant="secondary"
      />
    );
  }
  const labels = getAnswerLabels(request, result);
  return (
    <DoubleTapGuard>
      <Column gap={8}>
        <Button label={labels.confirm} onPress={onConfirm} />
        <Button
          label={labels.decline}
          onPress={onDismiss}
          variant="secondary"
        />
      </Column>
    </DoubleTapGuard>
  );
}
