import type { LucideIcon } from 'lucide-react-native';
import type { Tone } from '@/assets/theme';
import type { SettingsRouteName } from '@/navigation/groups/access';

import { useAppNavigation } from '@/navigation/useAppNavigation';

import { IconCircle } from '@/components/atoms';
import { ListRow } from '@/components/molecules';

interface SettingsRowProps {
  icon: LucideIcon;
  routeName: SettingsRouteName;
  subtitle: string;
  title: string;
  tone?: Tone;
}

export function SettingsRow({
  icon,
  routeName,
  tone,
  ...textProps
}: SettingsRowProps) {
  const navigation = useAppNavigation();
  return (
    <ListRow
      {...textProps}
      leading={<IconCircle icon={icon} tone={tone} />}
      onPress={() => navigation.navigate(routeName)}
    />
  );
}
