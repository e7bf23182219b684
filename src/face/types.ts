/** The reason why a frame cannot be used to recognise or enrol a face. */
export type FaceHint =
  | 'multiple_faces'
  | 'no_face'
  | 'off_centre'
  | 'too_dark'
  | 'too_far'
  | 'turned_away';

/** The person's own left or right. */
export type TurnDirection = 'left' | 'right';

export type EnrolmentPose = 'down' | 'front' | 'up' | TurnDirection;
