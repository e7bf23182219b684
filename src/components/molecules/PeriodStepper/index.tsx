import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet } from 'react-native';

import { useTheme } from '@/context/theme';

import { IconButton, LiveText, Row } from '@/components/atoms';

import { RADII } from '@/assets/theme';

interface PeriodStepperProps {
  hasOutline?: boolean;
  label: string;
  onStep: (step: -1 | 1) => void;
  /** Completes "Previous …" and "Next …" for screen readers. */
  unitName: string;
}

export function PeriodStepper({
  hasOutline = true,
  label,
  onStep,
  unitName,
}: PeriodStepperProps) {
  const { colors } = useTheme();
  return (
    <Row
      gap={0}
      style={hasOutline && [styles.outline, { borderColor: colors.outline }]}
    >
      <IconButton
        icon={ChevronLeft}
        iconSize={20}
        label={`Previous ${unitName}`}
        onPress={() => onStep(-1)}
      />
      <LiveText
        isCentered
        style={styles.label}
        variant={hasOutline ? 'captionStrong' : 'bodyStrong'}
      >
        {label}
      </LiveText>
      <IconButton
        icon={ChevronRight}
        iconSize={20}
        label={`Next ${unitName}`}
        onPress={() => onStep(1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1 },
  outline: { borderRadius: RADII.pill, borderWidth: 1 },
});
