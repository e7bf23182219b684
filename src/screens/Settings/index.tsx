import Info from 'lucide-react-native/icons/info';

import { ListCard } from '@/components/molecules';
import { ScreenLayout } from '@/components/templates';

import { APP_VERSION } from '@/appVersion';

import { DeviceSection } from './DeviceSection';
import { PayRulesSection } from './PayRulesSection';
import { SecuritySection } from './SecuritySection';
import { SettingsRow } from './SettingsRow';

export function SettingsScreen() {
  return (
    <ScreenLayout title="Settings">
      <DeviceSection />
      <PayRulesSection />
      <SecuritySection />
      <ListCard>
        <SettingsRow
          icon={Info}
          routeName="About"
          subtitle={`Version ${APP_VERSION} · privacy and licences`}
          title="About"
        />
      </ListCard>
    </ScreenLayout>
  );
}
