import type { DeviceState } from '../device/types';

import { deviceState, updateDeviceState } from '../device/deviceState';
import { useObservable } from '../device/observable';
import { Checkbox, PanelSection, Select } from './controls';

/** The app keeps decrypted faces in memory, so the fault takes effect at a restart. */
function restartWithKeyFault(keyFault: DeviceState['keyFault']) {
  updateDeviceState({ keyFault });
  location.reload();
}

export function FaultSection() {
  const state = useObservable(deviceState);
  return (
    <PanelSection title="Faults">
      <Select<DeviceState['cameraAccess']>
        label="Permission"
        onChange={(cameraAccess) => updateDeviceState({ cameraAccess })}
        options={[
          { label: 'Camera allowed', value: 'granted' },
          { label: 'Camera denied', value: 'denied' },
          { label: 'No camera', value: 'unavailable' },
        ]}
        value={state.cameraAccess}
      />
      <Select<DeviceState['keyFault']>
        label="Face key"
        onChange={restartWithKeyFault}
        options={[
          { label: 'Readable', value: null },
          { label: 'Missing', value: 'missing' },
          { label: 'Unreadable', value: 'unreadable' },
        ]}
        value={state.keyFault}
      />
      <div className="columns">
        <Checkbox
          isChecked={state.isStorageFull}
          label="Full storage"
          onChange={(isStorageFull) => updateDeviceState({ isStorageFull })}
        />
        <Checkbox
          isChecked={state.hasCameraError}
          label="Camera error"
          onChange={(hasCameraError) => updateDeviceState({ hasCameraError })}
        />
      </div>
    </PanelSection>
  );
}
