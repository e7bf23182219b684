import type { Scene } from '../simulation/scene';

import {
  deviceState,
  STRANGER_IDENTITY,
  updateDeviceState,
} from '../device/deviceState';
import { useObservable } from '../device/observable';
import { DEFAULT_SCENE } from '../simulation/scene';
import { Checkbox, Select } from './controls';
import { useSavedEmployees } from './useSavedEmployees';

const CONDITIONS: {
  field: keyof Scene;
  label: string;
  value: boolean | number;
}[] = [
  { field: 'isPhoto', label: 'Held-up photo', value: true },
  { field: 'hasSecondFace', label: 'Two faces', value: true },
  { field: 'distance', label: 'Too far', value: 3 },
  { field: 'brightness', label: 'Too dark', value: 0.1 },
];

export function SceneControls() {
  const { isFollowingEnrolment, newPersonCount, qrText, scene } =
    useObservable(deviceState);
  const employees = useSavedEmployees();
  const identities = new Set([
    null,
    STRANGER_IDENTITY,
    ...Array.from(
      { length: newPersonCount },
      (_, index) => `Person ${index + 1}`,
    ),
    ...employees.map(({ name }) => name),
    scene.identity ?? null,
  ]);
  const cardOptions = employees.flatMap(({ name, qrToken }) =>
    qrToken === null ? [] : { label: name, value: qrToken },
  );

  function showPerson(identity: string | null) {
    updateDeviceState({
      isFollowingEnrolment: false,
      scene: { ...scene, identity },
    });
  }

  function showNewPerson() {
    updateDeviceState({ newPersonCount: newPersonCount + 1 });
    showPerson(`Person ${newPersonCount + 1}`);
  }

  return (
    <>
      <Select
        label="In view"
        onChange={showPerson}
        options={[...identities].map((identity) => ({
          label: identity ?? 'Nobody',
          value: identity,
        }))}
        value={scene.identity ?? null}
      />
      <Select
        label="Held-up card"
        onChange={(text) => updateDeviceState({ qrText: text })}
        options={[{ label: 'None', value: null }, ...cardOptions]}
        value={qrText}
      />
      <button onClick={showNewPerson}>Show a new person</button>
      <div className="columns">
        {CONDITIONS.map(({ field, label, value }) => (
          <Checkbox
            isChecked={scene[field] === value}
            key={field}
            label={label}
            onChange={(isChecked) =>
              updateDeviceState({
                scene: {
                  ...scene,
                  [field]: isChecked ? value : DEFAULT_SCENE[field],
                },
              })
            }
          />
        ))}
      </div>
      <Checkbox
        isChecked={isFollowingEnrolment}
        label="Show whoever is being enrolled"
        onChange={(isChecked) =>
          updateDeviceState({ isFollowingEnrolment: isChecked })
        }
      />
    </>
  );
}
