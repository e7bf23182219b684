import type { SqlConnection } from '@/platform/database';

import { deviceState } from '../device/deviceState';
import { isWriteStatement } from './statementTypes';

function getFaultEffect(sql: string) {
  const { sqlFault } = deviceState.getValue();
  return sqlFault && new RegExp(sqlFault.pattern, 'is').test(sql)
    ? sqlFault.effect
    : null;
}

function waitForStateChange(): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = deviceState.subscribe(() => {
      unsubscribe();
      resolve();
    });
  });
}

/** Applies the storage faults of the device state to `connection`. The messages are SQLite's own. */
export function injectFaults(connection: SqlConnection): SqlConnection {
  return {
    ...connection,
    async execute(sql, params) {
      while (getFaultEffect(sql) === 'stall') {
        await waitForStateChange();
      }
      if (getFaultEffect(sql) === 'fail') {
        throw new Error('disk I/O error');
      }
      if (deviceState.getValue().isStorageFull && isWriteStatement(sql)) {
        throw new Error('database or disk is full');
      }
      return connection.execute(sql, params);
    },
  };
}
