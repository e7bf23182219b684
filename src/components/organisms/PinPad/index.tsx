import type { ReactNode } from 'react';

import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Column, LiveText, Typography } from '@/components/atoms';
import { Keypad, PinDots } from '@/components/molecules';

import { MAX_PIN_LENGTH } from '@/domain/settings/pins';
import { formatCountdown } from '@/domain/time/format';
import { describeError } from '@/utils/errors';

export interface PinPadProps {
  /** Shown above the title. */
  emblem?: ReactNode;
  /** Disables the keypad and shows a countdown. */
  lockSecondCount?: number;
  minLength?: number;
  /** Resolves the reason for refusing `pin`, or null. The sixth digit submits without the confirm key. */
  onSubmit: (pin: string) => Promise<string | null>;
  /** Shown while there is no error. */
  prompt: string;
  title: string;
}

export function PinPad({
  emblem,
  lockSecondCount = 0,
  minLength = MAX_PIN_LENGTH,
  onSubmit,
  prompt,
  title,
}: PinPadProps) {
  const [pin, setPin] = useState('');
  const [isBusy, setIsBusy] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const isLocked = lockSecondCount > 0;

  async function submitPin(enteredPin: string) {
    setIsBusy(true);
    setErrorMessage(await onSubmit(enteredPin).catch(describeError));
    setPin('');
    setIsBusy(false);
  }

  function appendDigit(digit: string) {
    const nextPin = pin + digit;
    setPin(nextPin);
    if (nextPin.length === MAX_PIN_LENGTH) {
      void submitPin(nextPin);
    }
  }

  return (
    <Column style={styles.pad}>
      <Column isCentered style={styles.display}>
        {emblem}
        <Typography isCentered numberOfLines={2} variant="heading">
          {title}
        </Typography>
        <PinDots digitCount={pin.length} />
        {isLocked ? (
          <Column gap={0} style={styles.message}>
            <LiveText isCentered tone="danger" variant="bodyStrong">
              PIN entry is locked
            </LiveText>
            <Typography isCentered isTabular tone="mutedText">
              Try again in {formatCountdown(lockSecondCount)}
            </Typography>
          </Column>
        ) : (
          <LiveText
            isCentered
            style={styles.message}
            tone={errorMessage ? 'danger' : 'mutedText'}
          >
            {errorMessage ?? prompt}
          </LiveText>
        )}
      </Column>
      <Keypad
        canConfirm={pin.length >= minLength && !isBusy && !isLocked}
        isBusy={isBusy}
        isDisabled={isLocked}
        onConfirm={() => void submitPin(pin)}
        onDelete={() => setPin(pin.slice(0, -1))}
        onDigit={appendDigit}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  display: { flexGrow: 1 },
  message: { minHeight: 44 },
  pad: { flexGrow: 1, maxHeight: 760 },
});
