import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';

import { useServices } from '@/context/services';
import { useTimeout } from '@/hooks/clock/useTimeout';

import { SECOND_MS } from '@/domain/time/units';
import { identifyQrCard } from '@/services/punch/identifyQrCard';

const ERROR_DURATION_MS = 5 * SECOND_MS;

/** Identifies the latest scanned card. The camera's repeated reports of one code count once. */
export function useQrCardScan(onIdentified: (employeeId: string) => void) {
  const { database, playFeedback } = useServices();
  const lastTextRef = useRef<string | null>(null);
  const {
    data: employee,
    error,
    mutate,
    reset,
  } = useMutation({
    meta: { hasInlineError: true, invalidatedKeys: [] },
    mutationFn: (text: string) => identifyQrCard(database, text),
  });

  function clearError() {
    lastTextRef.current = null;
    reset();
  }
  useTimeout(error ? ERROR_DURATION_MS : null, clearError, error);

  function handleCodeScanned(text: string) {
    if (text !== lastTextRef.current) {
      lastTextRef.current = text;
      mutate(text, {
        onError: () => playFeedback('failure'),
        onSuccess: ({ id }) => onIdentified(id),
      });
    }
  }

  return { employee, error, handleCodeScanned };
}
