import type { OtpInputRef } from 'react-native-otp-entry';

import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { OtpInput } from 'react-native-otp-entry';

import { useTheme } from '@/context/theme';

import { MAX_PIN_LENGTH } from '@/domain/settings/pins';
import { formatCount } from '@/utils/text';

/** Shows how many digits are entered. The keypad is the only input. */
export function PinDots({ digitCount }: { digitCount: number }) {
  const { colors } = useTheme();
  const inputRef = useRef<OtpInputRef>(null);
  useEffect(() => {
    inputRef.current?.setValue('0'.repeat(digitCount));
  }, [digitCount]);

  return (
    <View accessible aria-label={`${formatCount(digitCount, 'digit')} entered`}>
      <View aria-hidden style={styles.input}>
        <OtpInput
          autoFocus={false}
          hideStick
          numberOfDigits={MAX_PIN_LENGTH}
          ref={inputRef}
          textInputProps={{ autoComplete: 'off', editable: false }}
          theme={{
            filledPinCodeContainerStyle: {
              backgroundColor: colors.link,
              borderColor: colors.link,
            },
            pinCodeContainerStyle: {
              borderColor: colors.disabledText,
              borderWidth: 2,
              height: 16,
              width: 16,
            },
            pinCodeTextStyle: styles.digit,
          }}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  digit: { display: 'none' },
  input: { pointerEvents: 'none', width: 168 },
});
