import type { NavigationAction } from '@react-navigation/native';

import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';

import { ConfirmDialog } from '../ConfirmDialog';

interface UnsavedChangesGuardProps {
  isDirty: boolean;
  isSaved: boolean;
  /** Leaves the screen after a save, once the guard is off. The default goes back. */
  onSaved?: () => void;
}

/** Asks before a changed form is left, and leaves it once it is saved. */
export function UnsavedChangesGuard({
  isDirty,
  isSaved,
  onSaved,
}: UnsavedChangesGuardProps) {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(
    null,
  );
  usePreventRemove(isDirty && !isSaved, ({ data }) =>
    setPendingAction(data.action),
  );

  const leaveScreen = useEffectEvent(() =>
    onSaved ? onSaved() : navigation.goBack(),
  );
  useEffect(() => {
    if (isSaved) {
      leaveScreen();
    }
  }, [isSaved]);

  function discardChanges(action: NavigationAction) {
    setPendingAction(null);
    navigation.dispatch(action);
  }

  return (
    pendingAction && (
      <ConfirmDialog
        cancelLabel="Keep editing"
        confirmLabel="Discard"
        isDestructive
        message="What you entered on this screen hasn’t been saved."
        onCancel={() => setPendingAction(null)}
        onConfirm={() => discardChanges(pendingAction)}
        title="Discard changes?"
      />
    )
  );
}
