import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { StyleSheet } from 'react-native';

import { useTheme } from '@/context/theme';

import { Row, Touchable, Typography } from '@/components/atoms';

import { BRAND_COLORS, RADII } from '@/assets/theme';

interface FilterChipProps {
  /** True when the filter narrows the list. */
  isActive: boolean;
  label: string;
  /** Opens the filter's options. */
  onPress: () => void;
}

export function FilterChip({ isActive, label, onPress }: FilterChipProps) {
  const { colors } = useTheme();
  const color = isActive ? BRAND_COLORS.white : colors.text;
  const chipColors = isActive
    ? { backgroundColor: colors.buttonFill, borderColor: colors.buttonFill }
    : { borderColor: colors.outline };
  return (
    <Touchable onPress={onPress}>
      <Row gap={4} style={[styles.chip, chipColors]}>
        <Typography numberOfLines={1} style={{ color }} variant="captionStrong">
          {label}
        </Typography>
        <ChevronDown color={color} size={16} />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    borderRadius: RADII.pill,
    borderWidth: 1,
    maxWidth: 200,
    minHeight: 40,
    paddingLeft: 14,
    paddingRight: 10,
  },
});
