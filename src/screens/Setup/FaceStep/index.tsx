import type { StepProps } from '../steps';

import { useIsFocused } from '@react-navigation/native';
import ScanFace from 'lucide-react-native/icons/scan-face';

import { Button, LinkButton } from '@/components/atoms';
import { StateMessage } from '@/components/molecules';
import { FaceEnrolmentFlow } from '@/components/organisms/camera/FaceEnrolmentFlow';
import { ScreenLayout, ScreenSurface } from '@/components/templates';

import { formatStepTitle } from '../steps';

export function FaceStep({ draft, navigation, route }: StepProps) {
  const isFocused = useIsFocused();
  const openNextStep = () => navigation.navigate('Recovery');

  function skipFace() {
    draft.setFaceCapture(null);
    openNextStep();
  }

  if (draft.faceCapture) {
    return (
      <ScreenLayout
        footer={<Button label="Continue" onPress={openNextStep} />}
        title={formatStepTitle(route.name, draft.mode)}
      >
        <StateMessage
          icon={ScanFace}
          message="It’s encrypted and saved on this device when you finish setup. No photo is kept."
          title="Your face is captured"
          tone="success"
        >
          <Button
            label="Capture again"
            onPress={() => draft.setFaceCapture(null)}
            variant="secondary"
          />
          <LinkButton label="Don’t use my face" onPress={skipFace} />
        </StateMessage>
      </ScreenLayout>
    );
  }
  // A covered step stays mounted, and must not keep the camera running.
  if (!isFocused) {
    return <ScreenSurface />;
  }
  return (
    <FaceEnrolmentFlow
      name={draft.form.getValues('name')}
      onCancel={navigation.goBack}
      onCaptured={async (capture) => draft.setFaceCapture(capture)}
      onSkip={skipFace}
    />
  );
}
