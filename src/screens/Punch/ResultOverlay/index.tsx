import type { ReactNode } from 'react';
import type { PunchController } from '@/store/punchFlow/controller';

import { ScrollView, StyleSheet, View } from 'react-native';

import { useSafeAreaPadding } from '@/hooks/app/useSafeAreaPadding';
import { useAppSelector } from '@/store';
import { selectResultStep } from '@/store/punchFlow/selectors';

import { Column, EntryTransition } from '@/components/atoms';

import { BRAND_COLORS } from '@/assets/theme';

import { CountdownBar } from '../CountdownBar';
import { RecordedResult } from '../RecordedResult';
import { ResultActions } from '../ResultActions';
import { UnrecordedResult } from '../UnrecordedResult';

interface ResultOverlayProps {
  /** Stays mounted behind a result, so that the camera is ready for the next person. */
  children: ReactNode;
  controller: PunchController;
}

/** Shows the result of a punch by any method. */
export function ResultOverlay({ children, controller }: ResultOverlayProps) {
  const step = useAppSelector(selectResultStep);
  const safeAreaPadding = useSafeAreaPadding();
  return (
    <>
      {/* A flattened view would be recreated, with the camera inside it, when `aria-hidden` changes. */}
      <View aria-hidden={step !== null} collapsable={false} style={styles.fill}>
        {children}
      </View>
      {step !== null && (
        <View
          key={step.id}
          style={[StyleSheet.absoluteFill, styles.overlay, safeAreaPadding]}
        >
          <ScrollView
            alwaysBounceVertical={false}
            contentContainerStyle={[styles.column, styles.content]}
          >
            <EntryTransition role="alert">
              {step.result.status === 'recorded' ? (
                <RecordedResult outcome={step.result} />
              ) : (
                <UnrecordedResult request={step.request} result={step.result} />
              )}
            </EntryTransition>
          </ScrollView>
          <Column style={styles.column}>
            <ResultActions
              onConfirm={() => controller.confirmFollowUp(step.id)}
              onDismiss={controller.dismissResult}
              step={step}
            />
            <CountdownBar
              durationMs={step.durationMs}
              tone={step.result.status === 'recorded' ? 'success' : 'mutedText'}
            />
          </Column>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  column: {
    alignSelf: 'center',
    maxWidth: 520,
    paddingBottom: 16,
    paddingHorizontal: 24,
    width: '100%',
  },
  content: { flexGrow: 1, justifyContent: 'center', paddingTop: 16 },
  fill: { flex: 1 },
  overlay: { backgroundColor: BRAND_COLORS.camera },
});
