import type { SqlConnection } from '@/platform/database';

import { openDatabase } from '@/data/openDatabase';
import { updateSettings } from '@/data/settingsRepository';

import { launchOptions, seedName } from './device/launchOptions';
import { generateDemoWorkplace } from './seed/demoWorkplace';
import { seedWorkplace } from './seed/seedWorkplace';
import { readStoredKey } from './services/keyStore';
import { createPreviewServices } from './services/previewServices';

/** Stores the workplace that the launch options or the URL select. */
export async function seedDevice(connection: SqlConnection): Promise<void> {
  const database = await openDatabase(connection);
  if (seedName === 'empty') {
    return;
  }
  const services = createPreviewServices(connection);
  // The faces were enrolled before any simulated key fault.
  const keyStore = { ...services.keyStore, readKey: readStoredKey };
  const workplace =
    launchOptions.workplace ??
    generateDemoWorkplace(
      services.clock,
      seedName === 'personal' ? 'personal' : 'kiosk',
    );
  await seedWorkplace({ ...services, database, keyStore }, workplace);
  if (launchOptions.theme) {
    await updateSettings(database, { theme: launchOptions.theme });
  }
}
