import type { DeviceActivity } from './types';

export const activity: DeviceActivity = {
  activeCameraCount: 0,
  deliveries: [],
  feedback: [],
  isKeptAwake: false,
  openSettingsCount: 0,
};
