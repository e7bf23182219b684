import type { ReactNode } from 'react';

import { StyleSheet } from 'react-native';

import { useTheme } from '@/context/theme';

import { Column, Row, Touchable, Typography } from '@/components/atoms';

import { BRAND_COLORS, RADII } from '@/assets/theme';
import { splitIntoBatches } from '@/utils/collections';

export function Grid({
  cells,
  columnCount,
}: {
  cells: ReactNode[];
  columnCount: number;
}) {
  return (
    <Column gap={2}>
      {splitIntoBatches(cells, columnCount).map((rowCells, rowIndex) => (
        <Row gap={2} key={rowIndex}>
          {Array.from({ length: columnCount }, (_, columnIndex) => (
            <Column isFlexible key={columnIndex}>
              {rowCells[columnIndex]}
            </Column>
          ))}
        </Row>
      ))}
    </Column>
  );
}

interface GridButtonProps {
  isDisabled?: boolean;
  isSelected: boolean;
  label: string;
  onPress: () => void;
}

export function GridButton({
  isDisabled = false,
  isSelected,
  label,
  onPress,
}: GridButtonProps) {
  const { colors } = useTheme();
  const textColor = isDisabled ? colors.disabledText : colors.text;
  return (
    <Touchable
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.button,
        isSelected && { backgroundColor: colors.buttonFill },
      ]}
    >
      <Typography
        isCentered
        isTabular
        style={{ color: isSelected ? BRAND_COLORS.white : textColor }}
        variant="bodyStrong"
      >
        {label}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: RADII.input, minHeight: 40 },
});
