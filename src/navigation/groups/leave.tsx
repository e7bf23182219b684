export type LeaveRoutes = {
  EmployeeLeave: { date?: string; employeeId: string };
  LeaveList: undefined;
  MyLeave: { date?: string; employeeId: string };
};

export const leaveScreens = { admin: null, personal: null };
