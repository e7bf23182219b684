import type { ReactNode } from 'react';

import { StyleSheet } from 'react-native';

import { useTheme } from '@/context/theme';

import { RADII } from '@/assets/theme';

import { Row } from '../Row';

interface FieldFrameProps {
  children: ReactNode;
  hasError: boolean;
  isFocused: boolean;
}

/** The outlined box of every kind of input. */
export function FieldFrame({ children, hasError, isFocused }: FieldFrameProps) {
  const { colors } = useTheme();
  const validBorderColor = isFocused ? colors.accent : colors.outline;
  const borderColor = hasError ? colors.danger : validBorderColor;
  return (
    <Row
      gap={8}
      style={[styles.frame, { backgroundColor: colors.surface, borderColor }]}
    >
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  frame: {
    borderRadius: RADII.input,
    borderWidth: 1,
    minHeight: 50,
    paddingHorizontal: 12,
  },
});
