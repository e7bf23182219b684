import type { DeviceState, SeedName } from '../device/types';

import { deleteDatabaseFile } from '../database/databaseFile';
import {
  deleteSavedDeviceState,
  deviceState,
  updateDeviceState,
} from '../device/deviceState';
import { seedName } from '../device/launchOptions';
import { useObservable } from '../device/observable';
import { ADMIN_PIN, EMPLOYEE_PIN, RECOVERY_CODE } from '../seed/credentials';
import { PanelSection, Select } from './controls';

async function resetDevice() {
  await deleteDatabaseFile();
  deleteSavedDeviceState();
  location.reload();
}

export function DeviceSection({ hasFrame }: { hasFrame: boolean }) {
  const state = useObservable(deviceState);
  return (
    <PanelSection title="Device">
      {seedName !== 'empty' && (
        <dl className="field">
          <dt>Admin PIN</dt>
          <dd>{ADMIN_PIN}</dd>
          <dt>Employee PIN</dt>
          <dd>{EMPLOYEE_PIN}</dd>
          <dt>Recovery code</dt>
          <dd>{RECOVERY_CODE}</dd>
        </dl>
      )}
      <Select<SeedName>
        label="Data"
        onChange={(name) => location.assign(`?seed=${name}`)}
        options={[
          { label: 'Demo workplace', value: 'demo' },
          { label: 'Demo own phone', value: 'personal' },
          { label: 'Fresh install', value: 'empty' },
        ]}
        value={seedName}
      />
      {hasFrame && (
        <Select<DeviceState['frame']>
          label="Screen"
          onChange={(frame) => updateDeviceState({ frame })}
          options={[
            { label: 'Phone', value: 'phone' },
            { label: 'Small phone', value: 'small' },
            { label: 'Tablet', value: 'tablet' },
          ]}
          value={state.frame}
        />
      )}
      <button onClick={resetDevice}>Reset this device</button>
    </PanelSection>
  );
}
