import type { EnrolmentHint } from '@/face/enrolment/enrolmentSession';
import type { EnrolmentPose, TurnDirection } from '@/face/types';

export const POSE_PROMPTS: Record<EnrolmentPose, string> = {
  down: 'Tilt your head down slightly',
  front: 'Look straight at the camera',
  left: 'Turn slightly to your left',
  right: 'Turn slightly to your right',
  up: 'Tilt your head up slightly',
};

export const LIVENESS_PROMPT = 'Blink or turn your head';

export const TURN_PROMPTS: Record<TurnDirection, string> = {
  left: 'Turn your head to your left',
  right: 'Turn your head to your right',
};

export const HINT_PROMPTS: Record<EnrolmentHint, string> = {
  blurred: 'Hold still',
  different_person: 'This looks like someone else',
  multiple_faces: 'One person at a time',
  no_face: 'Show your face in the oval',
  off_centre: 'Centre your face in the oval',
  too_dark: 'Too dark – find more light',
  too_far: 'Move closer',
  turned_away: 'Face the camera',
};

export const LOADING_PROMPT = 'Getting ready…';

export const SAVING_PROMPT = 'Saving…';
