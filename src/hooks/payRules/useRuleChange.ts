import type { RuleChange } from '@/domain/payRules/versions';

import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { useServices } from '@/context/services';

import { getLocalNow } from '@/services/clock/localNow';
import { changePayRules } from '@/services/payRules/changePayRules';
import { countChangedDays } from '@/services/payRules/countChangedDays';

export type RuleChangeFlow = ReturnType<typeof useRuleChange>;

/** Saves a change from today at once. A back-dated change is first previewed, for the user to confirm. */
export function useRuleChange() {
  const services = useServices();
  const [progress, setProgress] = useState(0);
  const resetProgress = () => setProgress(0);
  const previewMutation = useMutation({
    meta: { hasInlineError: true, invalidatedKeys: [] },
    mutationFn: (change: RuleChange) =>
      countChangedDays(services, change, setProgress),
    onMutate: resetProgress,
  });
  const saveMutation = useMutation({
    meta: { hasInlineError: true },
    mutationFn: (change: RuleChange) =>
      changePayRules(services, change, setProgress),
    onMutate: resetProgress,
  });

  function cancelChange() {
    previewMutation.reset();
    saveMutation.reset();
  }

  function submitChange(change: RuleChange) {
    cancelChange();
    if (change.effectiveFrom < getLocalNow(services.clock).date) {
      previewMutation.mutate(change);
    } else {
      saveMutation.mutate(change);
    }
  }

  return {
    cancelChange,
    previewMutation,
    progress,
    saveMutation,
    submitChange,
  };
}
