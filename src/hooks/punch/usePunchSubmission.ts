import type { PunchType } from '@/domain/attendance/types';

import { useEffect } from 'react';

import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useAppSelector } from '@/store';
import { selectResultStep } from '@/store/punchFlow/selectors';

import { useIsAppActive } from '@/platform/useIsAppActive';

import { usePunchController } from './usePunchController';

/**
 * Returns the function with which the QR or PIN screen submits its punch. That screen
 * closes when the result is ready, which the Punch screen shows, and on backgrounding.
 */
export function usePunchSubmission(method: 'pin' | 'qr') {
  const navigation = useAppNavigation();
  const { submitRequest } = usePunchController(null);
  const hasResult = useAppSelector(selectResultStep) !== null;
  const isFinished = !useIsAppActive() || hasResult;

  useEffect(() => {
    if (isFinished) {
      navigation.popToTop();
    }
  }, [isFinished, navigation]);

  return (employeeId: string, type: PunchType) =>
    submitRequest({ employeeId, matchScore: null, method, type });
}
