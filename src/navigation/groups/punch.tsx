export type PunchRoutes = {
  FaceEnrolment: { employeeId: string };
  Punch: undefined;
  /** Steps through every active employee who has no face. */
  TeamEnrolment: undefined;
};

export const punchScreens = { admin: null, public: null };
