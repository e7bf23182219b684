import type { ResultStep } from '@/store/punchFlow/types';

import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSettings } from '@/context/settings';
import { useTimeout } from '@/hooks/clock/useTimeout';

import { Button, Column } from '@/components/atoms';

import { getFollowUpRequest } from '@/domain/punch/followUp';
import { getAnswerLabels } from '@/domain/punch/resultMessages';

/** The answers appear where Clock In and Clock Out were, so the second tap of a double tap must not reach them. */
const DOUBLE_TAP_WINDOW_MS = 400;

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
  const [canAnswer, setCanAnswer] = useState(false);
  useTimeout(isQuestion ? DOUBLE_TAP_WINDOW_MS : null, () =>
    setCanAnswer(true),
  );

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
    <Column gap={8}>
      <Button label={labels.confirm} onPress={onConfirm} />
      <Button label={labels.decline} onPress={onDismiss} variant="secondary" />
      {!canAnswer && (
        <View collapsable={false} style={StyleSheet.absoluteFill} />
      )}
    </Column>
  );
}
