import type { ReactNode } from 'react';

import { StyleSheet } from 'react-native';

import { Column, LiveText, Typography } from '@/components/atoms';
import { Keypad, LockoutMessage, PinDots } from '@/components/molecules';

import { MAX_PIN_LENGTH } from '@/domain/settings/pins';

import { usePinEntry } from './usePinEntry';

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
  const {
    appendDigit,
    deleteDigit,
    digitCount,
    errorMessage,
    isBusy,
    submitPin,
  } = usePinEntry(onSubmit);
  const isLocked = lockSecondCount > 0;

  return (
    <Column style={styles.pad}>
      <Column isCentered style={styles.display}>
        {emblem}
        <Typography isCentered numberOfLines={2} variant="heading">
          {title}
        </Typography>
        <PinDots digitCount={digitCount} />
        <Column style={styles.message}>
          {isLocked ? (
            <LockoutMessage
              secondCount={lockSecondCount}
              title="PIN entry is locked"
            />
          ) : (
            <LiveText isCentered tone={errorMessage ? 'danger' : 'mutedText'}>
              {errorMessage ?? prompt}
            </LiveText>
          )}
        </Column>
      </Column>
      <Keypad
        canConfirm={digitCount >= minLength && !isBusy && !isLocked}
        isBusy={isBusy}
        isDisabled={isLocked}
        onConfirm={() => void submitPin()}
        onDelete={deleteDigit}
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
