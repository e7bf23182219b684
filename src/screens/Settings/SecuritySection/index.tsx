import KeyRound from 'lucide-react-native/icons/key-round';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import ScanFace from 'lucide-react-native/icons/scan-face';

import { useSettings } from '@/context/settings';
import { useHasRecoveryCode } from '@/hooks/access/useAdminCredentials';

import { ListCard, Section } from '@/components/molecules';

import { LIVENESS_LABELS } from '@/domain/settings/labels';
import { formatMatchThreshold } from '@/domain/settings/matchThreshold';

import { SettingsRow } from '../SettingsRow';

export function SecuritySection() {
  const { livenessLevel, matchThreshold } = useSettings();
  const isCodeMissing = useHasRecoveryCode().data === false;
  return (
    <Section title="Security">
      <ListCard>
        <SettingsRow
          icon={ScanFace}
          routeName="FaceSettings"
          subtitle={`Match ${formatMatchThreshold(matchThreshold)} · Photo check ${LIVENESS_LABELS[livenessLevel]}`}
          title="Face recognition"
        />
        <SettingsRow
          icon={KeyRound}
          routeName="AdminPinChange"
          subtitle="The PIN that opens this area"
          title="Change admin PIN"
        />
        <SettingsRow
          icon={LifeBuoy}
          routeName="RecoveryCodeRenewal"
          subtitle={
            isCodeMissing ? 'No code saved yet' : 'Replaces the code you saved'
          }
          title="New recovery code"
          tone={isCodeMissing ? 'warning' : 'link'}
        />
      </ListCard>
    </Section>
  );
}
