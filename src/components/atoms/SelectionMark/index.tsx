import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';

import { useTheme } from '@/context/theme';

export function SelectionMark({ isSelected }: { isSelected: boolean }) {
  const { colors } = useTheme();
  return isSelected ? (
    <CircleCheck color={colors.link} />
  ) : (
    <Circle color={colors.mutedText} />
  );
}
