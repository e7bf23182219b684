import type { Database } from '@/data/database';
import type { PlatformServices } from '@/platform/services';
import type { LockoutTracker } from './access/lockoutTracker';
import type { ClockMonitor } from './clock/clockMonitor';

import { openDatabase } from '@/data/openDatabase';

import { loadLockoutTracker } from './access/lockoutTracker';
import { createClockMonitor } from './clock/clockMonitor';

/** The platform's services and the state that lives for one launch. Each use case picks what it needs. */
export interface AppServices extends PlatformServices {
  clockMonitor: ClockMonitor;
  database: Database;
  lockoutTracker: LockoutTracker;
}

/** Opens the database. A failure closes the connection, so that the call can be repeated. */
export async function createAppServices(
  platform: PlatformServices,
): Promise<AppServices> {
  const connection = await platform.openConnection();
  try {
    const database = await openDatabase(connection);
    return {
      ...platform,
      clockMonitor: createClockMonitor(platform.clock),
      database,
      lockoutTracker: await loadLockoutTracker(platform.clock, database),
    };
  } catch (error) {
    await connection.close();
    throw error;
  }
}
