import type { ReactNode, Ref } from 'react';
import type { TextInputProps } from 'react-native';

import { useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import { useTheme } from '@/context/theme';
import { reportUserActivity } from '@/hooks/access/userActivity';

import { FONT_FAMILIES, MIN_TOUCH_SIZE } from '@/assets/theme';

import { FieldFrame } from '../FieldFrame';

export interface TextBoxProps extends Omit<TextInputProps, 'style'> {
  hasError?: boolean;
  leading?: ReactNode;
  ref?: Ref<TextInput>;
  trailing?: ReactNode;
}

export function TextBox({
  hasError = false,
  leading,
  onBlur,
  trailing,
  ...inputProps
}: TextBoxProps) {
  const { colors, colorScheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldFrame hasError={hasError} isFocused={isFocused}>
      {leading}
      <TextInput
        keyboardAppearance={colorScheme}
        placeholderTextColor={colors.mutedText}
        {...inputProps}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        onChange={reportUserActivity}
        onFocus={() => setIsFocused(true)}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          { color: colors.text },
        ]}
      />
      {trailing}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    fontFamily: FONT_FAMILIES.medium,
    fontSize: 15,
    minHeight: MIN_TOUCH_SIZE,
    minWidth: 0,
    paddingHorizontal: 0,
  },
  multiline: { height: 160, paddingVertical: 12, textAlignVertical: 'top' },
});
