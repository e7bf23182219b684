import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/context/theme';

import { Column, Touchable, Typography } from '@/components/atoms';

import { BRAND_COLORS, RADII } from '@/assets/theme';

interface SegmentedControlProps<Value extends string> {
  /** For screen readers. */
  label: string;
  onChange: (value: Value) => void;
  options: readonly { label: string; value: Value }[];
  /** Null selects no option. */
  value: Value | null;
}

export function SegmentedControl<Value extends string>({
  label,
  onChange,
  options,
  value,
}: SegmentedControlProps<Value>) {
  const { colors } = useTheme();
  return (
    <View
      aria-label={label}
      role="radiogroup"
      style={[
        styles.track,
        { backgroundColor: colors.background, borderColor: colors.outline },
      ]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            aria-checked={isSelected}
            key={option.value}
            onPress={() => onChange(option.value)}
            role="radio"
            style={styles.segment}
          >
            <Column
              isCentered
              style={[
                styles.thumb,
                isSelected && { backgroundColor: colors.buttonFill },
              ]}
            >
              <Typography
                isCentered
                style={{
                  color: isSelected ? BRAND_COLORS.white : colors.mutedText,
                }}
                variant="captionStrong"
              >
                {option.label}
              </Typography>
            </Column>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  segment: { flex: 1, padding: 3 },
  thumb: { borderRadius: RADII.input - 3, flexGrow: 1, overflow: 'hidden' },
  track: { borderRadius: RADII.input, borderWidth: 1, flexDirection: 'row' },
});
