import type { EnrolmentState } from '@/face/enrolment/enrolmentSession';

import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/context/theme';

import {
  Button,
  Column,
  LiveText,
  Row,
  StatusPill,
  Typography,
} from '@/components/atoms';
import { CameraSheet } from '@/components/organisms/camera/CameraSheet';
import {
  HINT_PROMPTS,
  LOADING_PROMPT,
  POSE_PROMPTS,
  SAVING_PROMPT,
} from '@/components/organisms/camera/facePrompts';

import { RADII } from '@/assets/theme';
import { ENROLMENT_VECTOR_COUNT } from '@/face/faceModel';

interface EnrolmentSheetProps {
  isLoading: boolean;
  onRestart: () => void;
  state: EnrolmentState;
}

function getInstruction({ hint, pose }: EnrolmentState): string {
  if (pose === null) {
    return SAVING_PROMPT;
  }
  // Following a prompt blurs the picture, so blur shows only in its pill.
  return hint === null || hint === 'blurred'
    ? POSE_PROMPTS[pose]
    : HINT_PROMPTS[hint];
}

function CaptureSegments({ capturedCount }: { capturedCount: number }) {
  const { colors } = useTheme();
  return (
    <Row aria-hidden gap={6}>
      {Array.from({ length: ENROLMENT_VECTOR_COUNT }, (_, index) => (
        <View
          key={index}
          style={[
            styles.segment,
            {
              backgroundColor:
                index < capturedCount ? colors.success : colors.outline,
            },
          ]}
        />
      ))}
    </Row>
  );
}

function QualityPill({ isOk, label }: { isOk: boolean; label: string }) {
  return (
    <StatusPill
      icon={isOk ? Check : undefined}
      label={label}
      tone={isOk ? 'success' : 'warning'}
    />
  );
}

export function EnrolmentSheet({
  isLoading,
  onRestart,
  state,
}: EnrolmentSheetProps) {
  return (
    <CameraSheet>
      <Column gap={12} isCentered style={styles.content}>
        <CaptureSegments capturedCount={state.capturedCount} />
        <LiveText isCentered variant="heading">
          {isLoading ? LOADING_PROMPT : getInstruction(state)}
        </LiveText>
        <Typography isTabular tone="mutedText" variant="caption">
          {state.capturedCount} of {ENROLMENT_VECTOR_COUNT} captured
        </Typography>
        {state.hint === 'different_person' ? (
          <Button
            label="Start again"
            onPress={onRestart}
            style={styles.restartButton}
            variant="secondary"
          />
        ) : (
          <Row gap={8} style={styles.pills}>
            <QualityPill isOk={state.isLightOk} label="Light" />
            <QualityPill isOk={state.isDistanceOk} label="Distance" />
            <QualityPill
              isOk={state.isSharp}
              label={state.hint === 'blurred' ? HINT_PROMPTS.blurred : 'Sharp'}
            />
          </Row>
        )}
      </Column>
    </CameraSheet>
  );
}

const styles = StyleSheet.create({
  content: { paddingVertical: 8 },
  pills: { flexWrap: 'wrap', justifyContent: 'center' },
  restartButton: { alignSelf: 'stretch' },
  segment: { borderRadius: RADII.pill, height: 6, width: 40 },
});
