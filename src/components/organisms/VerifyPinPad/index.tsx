import type {
  AttemptResult,
  LockoutSubject,
} from '@/services/access/lockoutTracker';
import type { PinPadProps } from '../PinPad';

import { useServices } from '@/context/services';
import { useLockCountdown } from '@/hooks/access/useLockCountdown';

import { formatCount } from '@/utils/text';

import { PinPad } from '../PinPad';

interface VerifyPinPadProps extends Omit<
  PinPadProps,
  'lockSecondCount' | 'onSubmit'
> {
  onAccepted: () => unknown;
  subject: LockoutSubject;
  verifyPin: (pin: string) => Promise<AttemptResult>;
}

/** Asks for an existing PIN, and shows the tries left and the lockout. */
export function VerifyPinPad({
  onAccepted,
  subject,
  verifyPin,
  ...padProps
}: VerifyPinPadProps) {
  const { playFeedback } = useServices();
  const lockSecondCount = useLockCountdown(subject);

  async function submitPin(pin: string) {
    const result = await verifyPin(pin);
    if (result.status === 'accepted') {
      await onAccepted();
      return null;
    }
    playFeedback('failure');
    return result.status === 'rejected'
      ? `Wrong PIN. ${formatCount(result.remainingAttemptCount, 'try', 'tries')} left.`
      : null;
  }

  return (
    <PinPad
      {...padProps}
      lockSecondCount={lockSecondCount}
      onSubmit={submitPin}
    />
  );
}
