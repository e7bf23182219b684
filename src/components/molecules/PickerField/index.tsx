import type { LucideIcon } from 'lucide-react-native';

import { useTheme } from '@/context/theme';

import { Column, FieldFrame, Touchable, Typography } from '@/components/atoms';

interface PickerFieldProps {
  hasError: boolean;
  icon: LucideIcon;
  isOpen: boolean;
  /** True while nothing is chosen. */
  isPlaceholder: boolean;
  /** For screen readers. */
  label: string;
  onPress: () => void;
  text: string;
}

/** Looks like a text input, and opens a picker. */
export function PickerField({
  hasError,
  icon: Icon,
  isOpen,
  isPlaceholder,
  label,
  onPress,
  text,
}: PickerFieldProps) {
  const { colors } = useTheme();

  return (
    <Touchable aria-label={`${label}: ${text}`} onPress={onPress}>
      <FieldFrame hasError={hasError} isFocused={isOpen}>
        <Column isFlexible>
          <Typography
            isTabular
            numberOfLines={2}
            tone={isPlaceholder ? 'mutedText' : 'text'}
          >
            {text}
          </Typography>
        </Column>
        <Icon color={colors.link} size={18} />
      </FieldFrame>
    </Touchable>
  );
}
