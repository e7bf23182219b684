import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import SunMoon from 'lucide-react-native/icons/sun-moon';

import { useSettings } from '@/context/settings';
import { useUpdateSettings } from '@/hooks/settings/useSettingsMutations';

import { ErrorNotice } from '@/components/molecules';
import { ChoiceGroup } from '@/components/organisms/settings/ChoiceGroup';
import { ScreenLayout } from '@/components/templates';

import { THEME_LABELS } from '@/domain/settings/labels';

const THEME_CHOICES = [
  {
    description: 'Light text on navy',
    icon: Moon,
    title: THEME_LABELS.dark,
    value: 'dark',
  },
  {
    description: 'Dark text on white. Camera screens stay dark',
    icon: Sun,
    title: THEME_LABELS.light,
    value: 'light',
  },
  {
    description: 'Follows this device’s setting',
    icon: SunMoon,
    title: THEME_LABELS.system,
    value: 'system',
  },
] as const;

export function ThemeSettingsScreen() {
  const settings = useSettings();
  const mutation = useUpdateSettings();
  return (
    <ScreenLayout title="Theme">
      <ChoiceGroup
        choices={THEME_CHOICES}
        label="Theme"
        onChange={(theme) => mutation.mutate({ theme })}
        value={settings.theme}
      />
      <ErrorNotice error={mutation.error} />
    </ScreenLayout>
  );
}
