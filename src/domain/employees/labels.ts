import type { Employee } from './types';

/** Returns `Code 0042`, followed by the status of an employee who cannot punch. */
export function describeEmployee({
  active,
  code,
  deletedAt,
}: Employee): string {
  if (deletedAt !== null) {
    return `Code ${code} · Deleted`;
  }
  return active ? `Code ${code}` : `Code ${code} · Inactive`;
}
