import type { Employee } from './types';

export function isActiveEmployee({ active, deletedAt }: Employee): boolean {
  return active && deletedAt === null;
}
