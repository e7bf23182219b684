import type { Employee } from '../types';

import { listPrintBatches } from '../cards';

function buildEmployee(fields: Partial<Employee> = {}): Employee {
  return {
    active: true,
    code: '1',
    createdAt: 0,
    deletedAt: null,
    faceEnrolledAt: null,
    id: '1',
    name: 'Amara',
    pinHash: null,
    pinSalt: null,
    qrToken: null,
    ...fields,
  };
}

function listBatchSizes(employees: Employee[]) {
  return listPrintBatches(employees).map((batch) => [
    batch.label,
    batch.employees.length,
  ]);
}

describe('listPrintBatches', () => {
  it('leaves out inactive employees', () => {
    expect(
      listBatchSizes([buildEmployee(), buildEmployee({ active: false })]),
    ).toEqual([['All active employees', 1]]);
  });

  it('also offers only the employees without a card', () => {
    expect(
      listBatchSizes([buildEmployee(), buildEmployee({ qrToken: 'token' })]),
    ).toEqual([
      ['All active employees', 2],
      ['Only those without a card', 1],
    ]);
  });

  it('splits more than 900 cards into parts', () => {
    expect(
      listBatchSizes(Array.from({ length: 901 }, () => buildEmployee())),
    ).toEqual([
      ['All active employees, part 1', 900],
      ['All active employees, part 2', 1],
    ]);
  });
});
