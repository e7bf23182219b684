import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';

import { useTheme } from '@/context/theme';

import { IconButton, TextBox } from '@/components/atoms';

interface SearchFieldProps {
  label: string;
  onChange: (searchText: string) => void;
  value: string;
}

export function SearchField({ label, onChange, value }: SearchFieldProps) {
  const { colors } = useTheme();
  return (
    <TextBox
      aria-label={label}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Search color={colors.mutedText} size={20} />}
      onChangeText={onChange}
      placeholder={label}
      trailing={
        value !== '' && (
          <IconButton
            icon={X}
            iconSize={18}
            label="Clear search"
            onPress={() => onChange('')}
            tone="mutedText"
          />
        )
      }
      value={value}
    />
  );
}
