import type { ScreenProps } from '@/navigation/types';
import type { CameraPosition } from '@/platform/camera';

import Grip from 'lucide-react-native/icons/grip';
import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import { useState } from 'react';

import { useServices } from '@/context/services';
import { useCameraStatus } from '@/hooks/camera/useCameraStatus';
import { useIsScreenActive } from '@/hooks/camera/useIsScreenActive';
import { usePunchSubmission } from '@/hooks/punch/usePunchSubmission';
import { useQrCardScan } from '@/hooks/punch/useQrCardScan';
import { IdleRedirect } from '@/navigation/IdleRedirect';
import {
  IDLE_TIMEOUT_MS,
  QUESTION_TIMEOUT_MS,
} from '@/store/punchFlow/timeouts';

import { Avatar, Button, IconButton } from '@/components/atoms';
import { ListRow, ScreenHeader } from '@/components/molecules';
import {
  CameraProblemMessage,
  hasCameraProblem,
} from '@/components/organisms/camera/CameraProblemMessage';
import { CameraSheet } from '@/components/organisms/camera/CameraSheet';
import { PromptPill } from '@/components/organisms/camera/PromptPill';
import { PunchButtons } from '@/components/organisms/punch/PunchButtons';
import { CameraLayout, CameraSurface } from '@/components/templates';

import { PUNCH_ACTION_LABELS } from '@/domain/attendance/labels';
import { describeEmployee } from '@/domain/employees/labels';

import { getScanPrompt } from './scanPrompt';

export function QrPunchScreen({ navigation, route }: ScreenProps<'QrPunch'>) {
  const { type } = route.params;
  const { QrCamera } = useServices().camera;
  const isScreenActive = useIsScreenActive();
  const cameraStatus = useCameraStatus();
  const [position, setPosition] = useState<CameraPosition>('front');
  const submitPunch = usePunchSubmission('qr');
  const { employee, error, handleCodeScanned } = useQrCardScan((employeeId) => {
    if (type) {
      submitPunch(employeeId, type);
    }
  });
  const prompt = getScanPrompt(employee, error);
  const otherPosition = position === 'front' ? 'back' : 'front';

  return (
    <CameraSurface>
      <IdleRedirect
        key={employee?.id}
        timeoutMs={employee ? QUESTION_TIMEOUT_MS : IDLE_TIMEOUT_MS}
      />
      <CameraLayout
        footer={
          <CameraSheet>
            {employee && !type ? (
              <>
                <ListRow
                  leading={<Avatar name={employee.name} />}
                  subtitle={describeEmployee(employee)}
                  title={employee.name}
                />
                <PunchButtons
                  onPress={(chosenType) => submitPunch(employee.id, chosenType)}
                />
              </>
            ) : (
              <Button
                icon={Grip}
                label="Use PIN"
                onPress={() => navigation.replace('PinPunch', { type })}
                variant="secondary"
              />
            )}
          </CameraSheet>
        }
        guide={{ shape: 'square', tone: prompt.tone }}
        header={
          <ScreenHeader
            action={
              <IconButton
                icon={SwitchCamera}
                label={`Use the ${otherPosition} camera`}
                onPress={() => setPosition(otherPosition)}
              />
            }
            hasDivider={false}
            title={
              type
                ? `${PUNCH_ACTION_LABELS[type]} with QR`
                : 'Scan your QR card'
            }
          />
        }
        message={
          hasCameraProblem(cameraStatus) && (
            <CameraProblemMessage status={cameraStatus} />
          )
        }
        preview={
          cameraStatus.state === 'granted' && (
            <QrCamera
              isActive={isScreenActive}
              onCodeScanned={handleCodeScanned}
              onError={cameraStatus.reportError}
              position={position}
            />
          )
        }
        prompt={<PromptPill {...prompt} />}
      />
    </CameraSurface>
  );
}
