import type { Prompt } from '@/components/organisms/camera/PromptPill';
import type { PunchType } from '@/domain/attendance/types';
import type { RecognitionState } from '@/face/recognition/recognitionSession';
import type { PunchFlowState, TapFailure } from '@/store/punchFlow/types';

import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Eye from 'lucide-react-native/icons/eye';
import Hourglass from 'lucide-react-native/icons/hourglass';
import ScanFace from 'lucide-react-native/icons/scan-face';

import {
  HINT_PROMPTS,
  LIVENESS_PROMPT,
  LOADING_PROMPT,
  SAVING_PROMPT,
  TURN_PROMPTS,
} from '@/components/organisms/camera/facePrompts';

import { PUNCH_ACTION_LABELS } from '@/domain/attendance/labels';
import { getGreetingName } from '@/domain/punch/labels';

const FAILURE_MESSAGES: Record<TapFailure, string> = {
  face_lost: 'Not recorded – stay in view and tap again',
  multiple_faces: 'One person at a time – tap again',
  no_face: 'No face seen – try QR or PIN',
  not_live: 'Photo check failed – try QR or PIN',
  not_recognised: 'Not recognised – try QR or PIN',
};

export const STARTUP_PROMPT: Prompt = {
  icon: Hourglass,
  text: LOADING_PROMPT,
  tone: null,
};

interface Greeting {
  name: string;
  suggestedType: PunchType;
}

function getFailurePrompt(failure: TapFailure): Prompt {
  return { icon: CircleX, text: FAILURE_MESSAGES[failure], tone: 'danger' };
}

function getSuccessPrompt(text: string): Prompt {
  return { icon: CircleCheck, text, tone: 'success' };
}

function getUnmatchedPrompt(
  { hint }: RecognitionState,
  isTapPending: boolean,
): Prompt {
  if (hint === null) {
    return { icon: ScanFace, text: 'Checking…', tone: 'link' };
  }
  const isIdle = hint === 'no_face' && !isTapPending;
  return {
    icon: ScanFace,
    text: HINT_PROMPTS[hint],
    tone: isIdle ? null : 'warning',
  };
}

function getLivenessPrompt({ requiredTurn }: RecognitionState): Prompt {
  const text =
    requiredTurn === null ? LIVENESS_PROMPT : TURN_PROMPTS[requiredTurn];
  return { icon: Eye, text, tone: 'warning' };
}

/** `greeting` describes the recognised employee, and is null until that is loaded. */
export function getFacePrompt(
  { face, isUnrecognised, step }: PunchFlowState,
  greeting: Greeting | null,
): Prompt {
  if (step.name === 'failedTap') {
    return getFailurePrompt(step.failure);
  }
  // The prompt is constant behind a result, so that it does not interrupt the result's announcement.
  if (step.name === 'saving' || step.name === 'result') {
    return getSuccessPrompt(SAVING_PROMPT);
  }
  if (isUnrecognised) {
    return getFailurePrompt('not_recognised');
  }
  if (step.name === 'pendingTap' && face.employeeId !== null) {
    return face.isLive
      ? getSuccessPrompt(SAVING_PROMPT)
      : getLivenessPrompt(face);
  }
  if (greeting === null) {
    return getUnmatchedPrompt(face, step.name === 'pendingTap');
  }
  return getSuccessPrompt(
    `Hi ${getGreetingName(greeting.name)}, tap ${PUNCH_ACTION_LABELS[greeting.suggestedType]}`,
  );
}
