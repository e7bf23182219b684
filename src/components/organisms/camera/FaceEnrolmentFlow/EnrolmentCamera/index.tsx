import type { ReactNode } from 'react';

import X from 'lucide-react-native/icons/x';

import { useServices } from '@/context/services';
import { useCameraStatus } from '@/hooks/camera/useCameraStatus';
import { useIsScreenActive } from '@/hooks/camera/useIsScreenActive';
import { useEnrolmentSession } from '@/hooks/face/useEnrolmentSession';
import { useFaceAnalyzer } from '@/hooks/face/useFaceAnalyzer';

import { ScreenHeader } from '@/components/molecules';
import {
  CameraProblemMessage,
  hasCameraProblem,
} from '@/components/organisms/camera/CameraProblemMessage';
import { ModelFailureMessage } from '@/components/organisms/camera/ModelFailureMessage';
import { CameraLayout, CameraSurface } from '@/components/templates';

import { ENROLMENT_VECTOR_COUNT } from '@/face/faceModel';

import { EnrolmentSheet } from '../EnrolmentSheet';

const FRAME_INTERVAL_MS = 100;

interface EnrolmentCameraProps {
  headerAction: ReactNode;
  onBack: () => void;
  onComplete: (vectors: Float32Array) => void;
  title: string;
}

export function EnrolmentCamera({
  headerAction,
  onBack,
  onComplete,
  title,
}: EnrolmentCameraProps) {
  const { FaceCamera } = useServices().camera;
  const isScreenActive = useIsScreenActive();
  const cameraStatus = useCameraStatus();
  const analyzerQuery = useFaceAnalyzer();
  const { processFrame, restartSession, state } = useEnrolmentSession(
    analyzerQuery.data,
    onComplete,
  );

  function renderProblem() {
    if (hasCameraProblem(cameraStatus)) {
      return <CameraProblemMessage status={cameraStatus} />;
    }
    return analyzerQuery.isError ? (
      <ModelFailureMessage onRetry={analyzerQuery.refetch} />
    ) : null;
  }

  const problem = renderProblem();
  return (
    <CameraSurface>
      <CameraLayout
        footer={
          problem === null && (
            <EnrolmentSheet
              isLoading={
                analyzerQuery.isPending || cameraStatus.state === 'pending'
              }
              onRestart={restartSession}
              state={state}
            />
          )
        }
        guide={{
          progress: state.capturedCount / ENROLMENT_VECTOR_COUNT,
          shape: 'oval',
          tone: 'success',
        }}
        header={
          <ScreenHeader
            action={headerAction}
            backIcon={X}
            hasDivider={false}
            onBack={onBack}
            title={title}
          />
        }
        message={problem}
        preview={
          cameraStatus.state === 'granted' && (
            <FaceCamera
              frameIntervalMs={FRAME_INTERVAL_MS}
              isActive={isScreenActive}
              onError={cameraStatus.reportError}
              onFrame={processFrame}
            />
          )
        }
      />
    </CameraSurface>
  );
}
