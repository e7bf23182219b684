import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';

import { useTheme } from '@/context/theme';

import { ListRow } from '@/components/molecules';

interface OptionRowProps {
  isSelected: boolean;
  onPress: () => void;
  title: string;
}

export function OptionRow({ isSelected, onPress, title }: OptionRowProps) {
  const { colors } = useTheme();
  return (
    <ListRow
      aria-checked={isSelected}
      hasChevron={false}
      onPress={onPress}
      role="radio"
      title={title}
      trailing={
        isSelected ? (
          <CircleCheck color={colors.link} />
        ) : (
          <Circle color={colors.mutedText} />
        )
      }
    />
  );
}
