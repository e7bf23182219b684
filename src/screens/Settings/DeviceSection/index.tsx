import Palette from 'lucide-react-native/icons/palette';
import Store from 'lucide-react-native/icons/store';
import TabletSmartphone from 'lucide-react-native/icons/tablet-smartphone';

import { useSettings } from '@/context/settings';

import { ListCard, Section } from '@/components/molecules';

import { MODE_LABELS, THEME_LABELS } from '@/domain/settings/labels';

import { SettingsRow } from '../SettingsRow';

export function DeviceSection() {
  const { mode, theme, workplaceName } = useSettings();
  return (
    <Section title="This device">
      <ListCard>
        <SettingsRow
          icon={Store}
          routeName="WorkplaceSettings"
          subtitle={workplaceName || 'Not set'}
          title="Workplace name"
        />
        <SettingsRow
          icon={TabletSmartphone}
          routeName="ModeSettings"
          subtitle={MODE_LABELS[mode]}
          title="Mode"
        />
        <SettingsRow
          icon={Palette}
          routeName="ThemeSettings"
          subtitle={THEME_LABELS[theme]}
          title="Theme"
        />
      </ListCard>
    </Section>
  );
}
