import type { ComponentProps } from 'react';

import { shallowEqual } from 'react-redux';

import { useEmployees } from '@/hooks/employees/useEmployees';
import { useShiftStatus } from '@/hooks/punch/useShiftStatus';
import { useAppSelector } from '@/store';

import { PromptPill } from '@/components/organisms/camera/PromptPill';
import { CameraLayout } from '@/components/templates';

import { getFacePrompt, STARTUP_PROMPT } from '../facePrompt';

type FaceCameraLayoutProps = Omit<
  ComponentProps<typeof CameraLayout>,
  'guide' | 'prompt'
>;

/** Adds the ring and the prompt of the punch flow. It renders when they change, not for each frame. */
export function FaceCameraLayout(props: FaceCameraLayoutProps) {
  const employeeId = useAppSelector(
    ({ punchFlow }) => punchFlow.face.employeeId,
  );
  const name = useEmployees().data?.find(({ id }) => id === employeeId)?.name;
  const suggestedType = useShiftStatus(employeeId)?.suggestedType;
  const greeting = name && suggestedType ? { name, suggestedType } : null;
  const facePrompt = useAppSelector(
    ({ punchFlow }) => getFacePrompt(punchFlow, greeting),
    shallowEqual,
  );
  const prompt = props.preview ? facePrompt : STARTUP_PROMPT;

  return (
    <CameraLayout
      {...props}
      guide={{ shape: 'oval', tone: prompt.tone }}
      prompt={<PromptPill {...prompt} />}
    />
  );
}
