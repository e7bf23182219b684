export type EmployeeRoutes = {
  EmployeeDetail: { employeeId: string };
  /** Without parameters it adds an employee. */
  EmployeeForm: { employeeId: string } | undefined;
  EmployeeList: undefined;
};

export const employeeScreens = { admin: null };
