import type { FaceCapture } from '@/services/face/enrolFace';

import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';

import { useServices } from '@/context/services';

import { Button, LinkButton } from '@/components/atoms';
import { StateMessage } from '@/components/molecules';
import { ScreenLayout } from '@/components/templates';

import { describeError } from '@/utils/errors';

import { EnrolmentCamera } from './EnrolmentCamera';
import { EnrolmentNotice } from './EnrolmentNotice';

interface FaceEnrolmentFlowProps {
  name: string;
  onCancel: () => void;
  /** Stores the capture. A rejection is shown with a retry; otherwise the caller unmounts the flow. */
  onCaptured: (capture: FaceCapture) => Promise<unknown>;
  onSkip?: () => void;
}

/** A whole screen: the notice, and then the capture. It reads no settings and no employee. */
export function FaceEnrolmentFlow({
  name,
  onCancel,
  onCaptured,
  onSkip,
}: FaceEnrolmentFlowProps) {
  const { clock, playFeedback } = useServices();
  const [consentAt, setConsentAt] = useState<number | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const headerProps = {
    headerAction: onSkip && <LinkButton label="Skip" onPress={onSkip} />,
    onBack: onCancel,
    title: `Enrol ${name}`,
  };

  async function saveCapture(capture: FaceCapture) {
    try {
      await onCaptured(capture);
      playFeedback('success');
    } catch (error) {
      playFeedback('failure');
      setErrorMessage(describeError(error));
    }
  }

  if (consentAt === null) {
    return (
      <ScreenLayout
        {...headerProps}
        footer={
          <Button
            label="Agree and continue"
            onPress={() => setConsentAt(clock.getTime())}
          />
        }
      >
        <EnrolmentNotice name={name} />
      </ScreenLayout>
    );
  }
  if (errorMessage !== null) {
    return (
      <ScreenLayout {...headerProps}>
        <StateMessage
          icon={TriangleAlert}
          message={errorMessage}
          title="Face not saved"
          tone="danger"
        >
          <Button label="Try again" onPress={() => setErrorMessage(null)} />
        </StateMessage>
      </ScreenLayout>
    );
  }
  return (
    <EnrolmentCamera
      {...headerProps}
      onComplete={(vectors) => void saveCapture({ consentAt, vectors })}
    />
  );
}
