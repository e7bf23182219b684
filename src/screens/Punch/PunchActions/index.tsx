import type { PunchType } from '@/domain/attendance/types';

import Grip from 'lucide-react-native/icons/grip';
import QrCode from 'lucide-react-native/icons/qr-code';
import { StyleSheet } from 'react-native';

import { useSettings } from '@/context/settings';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useAppStore } from '@/store';
import { selectChosenType } from '@/store/punchFlow/selectors';

import { Button, Row, Typography } from '@/components/atoms';
import { PunchButtons } from '@/components/organisms/punch/PunchButtons';

import { MIN_TOUCH_SIZE } from '@/assets/theme';

import { OwnerStatus } from '../OwnerStatus';
import { useIsSplitLayout } from '../useIsSplitLayout';

const ALTERNATIVE_METHODS = [
  { icon: QrCode, label: 'Use QR', routeName: 'QrPunch' },
  { icon: Grip, label: 'Use PIN', routeName: 'PinPunch' },
] as const;

interface PunchActionsProps {
  canScanQr: boolean;
  isLoading: boolean;
  onPunch: (type: PunchType) => void;
}

export function PunchActions({
  canScanQr,
  isLoading,
  onPunch,
}: PunchActionsProps) {
  const navigation = useAppNavigation();
  const store = useAppStore();
  const { ownerEmployeeId } = useSettings();
  const isSplit = useIsSplitLayout();

  return (
    <>
      {ownerEmployeeId !== null && <OwnerStatus employeeId={ownerEmployeeId} />}
      {!canScanQr && (
        <Typography isCentered tone="mutedText" variant="caption">
          You can still punch with your PIN
        </Typography>
      )}
      <PunchButtons
        isDisabled={isLoading}
        isStacked={isSplit}
        onPress={onPunch}
      />
      {canScanQr && (
        <Row>
          {ALTERNATIVE_METHODS.map(({ icon, label, routeName }) => (
            <Button
              icon={icon}
              key={routeName}
              label={label}
              labelVariant="bodyStrong"
              onPress={() =>
                navigation.navigate(routeName, {
                  type: selectChosenType(store.getState()),
                })
              }
              style={styles.alternative}
              variant="secondary"
            />
          ))}
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  alternative: { flex: 1, minHeight: MIN_TOUCH_SIZE },
});
