import { useRef, useState } from 'react';

import { MAX_PIN_LENGTH } from '@/domain/settings/pins';
import { describeError } from '@/utils/errors';

/** Collects the digits of a PIN. `onSubmit` resolves the reason for refusing it, or null. */
export function usePinEntry(onSubmit: (pin: string) => Promise<string | null>) {
  // A ref, because a busy JavaScript thread receives several presses with no render between them.
  // It is null while a PIN is being checked.
  const pinRef = useRef<string | null>('');
  const [digitCount, setDigitCount] = useState(0);
  const [isBusy, setIsBusy] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function setPin(pin: string) {
    pinRef.current = pin;
    setDigitCount(pin.length);
  }

  async function submitPin() {
    const pin = pinRef.current;
    if (pin === null) {
      return;
    }
    pinRef.current = null;
    setIsBusy(true);
    setErrorMessage(await onSubmit(pin).catch(describeError));
    setPin('');
    setIsBusy(false);
  }

  function appendDigit(digit: string) {
    if (pinRef.current === null) {
      return;
    }
    const pin = pinRef.current + digit;
    setPin(pin);
    if (pin.length === MAX_PIN_LENGTH) {
      void submitPin();
    }
  }

  function deleteDigit() {
    if (pinRef.current !== null) {
      setPin(pinRef.current.slice(0, -1));
    }
  }

  return {
    appendDigit,
    deleteDigit,
    digitCount,
    errorMessage,
    isBusy,
    submitPin,
  };
}
