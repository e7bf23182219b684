export type AccessRoutes = {
  /** `destination` opens above the Admin menu once the gate is passed. */
  AdminGate: { destination: 'EmployeeForm' | 'FaceSettings' } | undefined;
  FaceSettings: undefined;
  Settings: undefined;
  Setup: undefined;
};

export const accessScreens = { admin: null, public: null, setup: null };
