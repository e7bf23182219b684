import type { PinPadProps } from '../PinPad';

import { useState } from 'react';

import { PinPad } from '../PinPad';

interface NewPinPadProps extends Omit<
  PinPadProps,
  'lockSecondCount' | 'onSubmit'
> {
  /** A rejection is shown on the pad. */
  onConfirmed: (pin: string) => unknown;
}

/** Asks for a new PIN twice. */
export function NewPinPad({
  onConfirmed,
  prompt,
  title,
  ...padProps
}: NewPinPadProps) {
  const [firstPin, setFirstPin] = useState<string | null>(null);

  async function submitPin(pin: string) {
    if (firstPin === null) {
      setFirstPin(pin);
      return null;
    }
    if (pin !== firstPin) {
      setFirstPin(null);
      return 'The PINs didn’t match. Start again.';
    }
    await onConfirmed(pin);
    return null;
  }

  return (
    <PinPad
      {...padProps}
      onSubmit={submitPin}
      prompt={firstPin === null ? prompt : 'Enter the same PIN again.'}
      title={firstPin === null ? title : 'Repeat the PIN'}
    />
  );
}
