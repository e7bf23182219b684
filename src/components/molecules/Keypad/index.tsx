import Check from 'lucide-react-native/icons/check';
import Delete from 'lucide-react-native/icons/delete';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useTheme } from '@/context/theme';
import { useIsCompactHeight } from '@/hooks/app/useIsCompactHeight';

import { Column, Row, Touchable, Typography } from '@/components/atoms';

import { BRAND_COLORS, MIN_TOUCH_SIZE, RADII } from '@/assets/theme';

const DIGIT_ROWS = ['123', '456', '789'];

interface KeypadProps {
  canConfirm: boolean;
  isBusy: boolean;
  isDisabled: boolean;
  onConfirm: () => void;
  onDelete: () => void;
  onDigit: (digit: string) => void;
}

export function Keypad({
  canConfirm,
  isBusy,
  isDisabled,
  onConfirm,
  onDelete,
  onDigit,
}: KeypadProps) {
  const { colors } = useTheme();
  const isCompact = useIsCompactHeight();
  const gap = isCompact ? 8 : 12;
  const keyStyle = [styles.key, { minHeight: isCompact ? MIN_TOUCH_SIZE : 68 }];

  const renderDigitKey = (digit: string) => (
    <Touchable
      disabled={isDisabled || isBusy}
      key={digit}
      onPress={() => onDigit(digit)}
      style={[
        keyStyle,
        { backgroundColor: colors.surface, borderColor: colors.outline },
      ]}
    >
      <Typography variant="title">{digit}</Typography>
    </Touchable>
  );

  return (
    <Column gap={gap} style={[styles.keypad, isDisabled && styles.disabled]}>
      {DIGIT_ROWS.map((digits) => (
        <Row gap={gap} key={digits}>
          {[...digits].map(renderDigitKey)}
        </Row>
      ))}
      <Row gap={gap}>
        <Touchable
          aria-label="Delete last digit"
          disabled={isDisabled}
          onPress={onDelete}
          style={keyStyle}
        >
          <Delete color={colors.text} />
        </Touchable>
        {renderDigitKey('0')}
        <Touchable
          aria-label="Confirm PIN"
          disabled={!canConfirm}
          onPress={onConfirm}
          style={[
            keyStyle,
            {
              backgroundColor:
                canConfirm || isBusy ? colors.buttonFill : colors.outline,
            },
          ]}
        >
          {isBusy ? (
            <ActivityIndicator color={BRAND_COLORS.white} />
          ) : (
            <Check color={canConfirm ? BRAND_COLORS.white : colors.mutedText} />
          )}
        </Touchable>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  disabled: { opacity: 0.4 },
  key: {
    alignItems: 'center',
    borderColor: 'transparent',
    borderRadius: RADII.card,
    borderWidth: 1,
    flex: 1,
  },
  keypad: { alignSelf: 'center', maxWidth: 336, width: '100%' },
});
