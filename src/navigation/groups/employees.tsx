import { CardPrintScreen } from '@/screens/CardPrint';
import { EmployeeCardScreen } from '@/screens/EmployeeCard';
import { EmployeeDetailScreen } from '@/screens/EmployeeDetail';
import { EmployeeFormScreen } from '@/screens/EmployeeForm';
import { EmployeeImportScreen } from '@/screens/EmployeeImport';
import { EmployeeListScreen } from '@/screens/EmployeeList';
import { EmployeePinScreen } from '@/screens/EmployeePin';

import { Stack } from '../Stack';

export type EmployeeRoutes = {
  CardPrint: undefined;
  EmployeeCard: { employeeId: string };
  EmployeeDetail: { employeeId: string };
  /** Without parameters it adds an employee. */
  EmployeeForm: { employeeId: string } | undefined;
  EmployeeImport: undefined;
  EmployeeList: undefined;
  EmployeePin: { employeeId: string };
};

export const employeeScreens = {
  admin: (
    <>
      <Stack.Screen component={EmployeeListScreen} name="EmployeeList" />
      <Stack.Screen component={EmployeeFormScreen} name="EmployeeForm" />
      <Stack.Screen component={EmployeeDetailScreen} name="EmployeeDetail" />
      <Stack.Screen component={EmployeePinScreen} name="EmployeePin" />
      <Stack.Screen component={EmployeeCardScreen} name="EmployeeCard" />
      <Stack.Screen component={CardPrintScreen} name="CardPrint" />
      <Stack.Screen component={EmployeeImportScreen} name="EmployeeImport" />
    </>
  ),
};
