import type { ReactNode } from 'react';

import { Button, Typography } from '@/components/atoms';
import { ButtonRow, DoubleTapGuard, ErrorNotice } from '@/components/molecules';

import { ModalSheet } from '../ModalSheet';

interface ConfirmDialogProps {
  cancelLabel?: string;
  /** Shown below `message`, such as a field for a reason. */
  children?: ReactNode;
  confirmLabel: string;
  isDestructive?: boolean;
  message: string;
  /** The confirmed action. The dialog shows its progress and its error, and resets it on a cancellation. */
  mutation?: { error: unknown; isPending: boolean; reset: () => void };
  onCancel: () => void;
  onConfirm: () => unknown;
  title: string;
}

export function ConfirmDialog({
  cancelLabel = 'Cancel',
  children,
  confirmLabel,
  isDestructive = false,
  message,
  mutation,
  onCancel,
  onConfirm,
  title,
}: ConfirmDialogProps) {
  const isBusy = mutation?.isPending;

  function cancelAction() {
    mutation?.reset();
    onCancel();
  }

  return (
    <ModalSheet
      footer={
        <DoubleTapGuard>
          <ButtonRow>
            <Button
              isDisabled={isBusy}
              label={cancelLabel}
              onPress={cancelAction}
              variant="secondary"
            />
            <Button
              isBusy={isBusy}
              label={confirmLabel}
              onPress={onConfirm}
              variant={isDestructive ? 'danger' : 'primary'}
            />
          </ButtonRow>
        </DoubleTapGuard>
      }
      onClose={isBusy ? null : cancelAction}
      title={title}
    >
      <Typography tone="mutedText">{message}</Typography>
      {children}
      <ErrorNotice error={mutation?.error} />
    </ModalSheet>
  );
}
