import type { PunchType } from '@/domain/attendance/types';
import type { ScreenProps } from '@/navigation/types';

import { useCameraStatus } from '@/hooks/camera/useCameraStatus';
import { useEmployees } from '@/hooks/employees/useEmployees';
import { useRecognitionSession } from '@/hooks/face/useRecognitionSession';
import { useKioskMode } from '@/hooks/punch/useKioskMode';
import { usePunchController } from '@/hooks/punch/usePunchController';

import {
  CameraProblemMessage,
  hasCameraProblem,
} from '@/components/organisms/camera/CameraProblemMessage';
import { CameraSurface } from '@/components/templates';

import { FacePreview } from './FacePreview';
import { hasCardsButNoPins } from './hasCardsButNoPins';
import { NoEmployeesMessage } from './NoEmployeesMessage';
import { PunchActions } from './PunchActions';
import { PunchLayout } from './PunchLayout';
import { RecognitionProblemMessage } from './RecognitionProblemMessage';
import { ResultOverlay } from './ResultOverlay';

export function PunchScreen({ navigation }: ScreenProps<'Punch'>) {
  useKioskMode();
  const { data: employees, isPending: isLoadingEmployees } = useEmployees();
  const cameraStatus = useCameraStatus();
  const recognition = useRecognitionSession();
  const controller = usePunchController(recognition.session);

  const hasNoEmployees = employees?.length === 0;
  const canScanQr =
    cameraStatus.state !== 'denied' && cameraStatus.state !== 'unavailable';

  function renderProblem() {
    if (hasNoEmployees) {
      return <NoEmployeesMessage />;
    }
    if (hasCameraProblem(cameraStatus)) {
      return <CameraProblemMessage status={cameraStatus} />;
    }
    if (recognition.state !== 'ready' && recognition.state !== 'loading') {
      return <RecognitionProblemMessage recognition={recognition} />;
    }
    return null;
  }

  const problem = renderProblem();
  const isFaceReady =
    cameraStatus.state === 'granted' && recognition.state === 'ready';

  function startPunch(type: PunchType) {
    if (isFaceReady) {
      controller.startTap(type).catch(cameraStatus.reportError);
    } else {
      const isQrOnly = canScanQr && hasCardsButNoPins(employees ?? []);
      navigation.navigate(isQrOnly ? 'QrPunch' : 'PinPunch', { type });
    }
  }

  if (isLoadingEmployees) {
    return <CameraSurface />;
  }
  return (
    <CameraSurface>
      <ResultOverlay controller={controller}>
        <PunchLayout
          actions={
            !hasNoEmployees && (
              <PunchActions
                canScanQr={canScanQr}
                isLoading={problem === null && !isFaceReady}
                onPunch={startPunch}
              />
            )
          }
          message={problem}
          preview={
            isFaceReady && (
              <FacePreview
                onError={cameraStatus.reportError}
                onFrame={controller.processFrame}
              />
            )
          }
        />
      </ResultOverlay>
    </CameraSurface>
  );
}
