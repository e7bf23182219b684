import type { ThemePreference } from '@/domain/settings/types';
import type { CameraAccess } from '@/platform/camera';
import type { SqlRow, SqlValue } from '@/platform/database';
import type { DeliveryMethod } from '@/platform/files';
import type { FeedbackType } from '@/platform/services';
import type { WorkplaceSeed } from '../seed/types';
import type { Scene } from '../simulation/scene';

export type SeedName = 'demo' | 'empty' | 'personal';

/** The simulated hardware and its surroundings. It survives a reload. */
export interface DeviceState {
  cameraAccess: CameraAccess;
  /** `automatic` is the webcam when there is one. Chosen files take precedence over any source. */
  cameraSource: 'automatic' | 'simulated' | 'webcam';
  /** Added to both clocks. */
  elapsedOffsetMs: number;
  /** The screen size on a wide window. */
  frame: 'phone' | 'small' | 'tablet';
  hasCameraError: boolean;
  /** Makes the user dismiss every share sheet and save dialog. */
  isDeliveryCancelled: boolean;
  /** Makes the figure take the name on the enrolment screen as its identity. */
  isFollowingEnrolment: boolean;
  isStorageFull: boolean;
  keyFault: 'missing' | 'unreadable' | null;
  keyHex: string;
  /** How many identities the panel has added. */
  newPersonCount: number;
  /** The QR code that is held up to the simulated camera. */
  qrText: string | null;
  /** The figure blinks unless `areEyesOpen` is set, and follows prompts unless the angles are. */
  scene: Partial<Scene>;
  /** Applies to the statements that match the regular expression `pattern`. */
  sqlFault: { effect: 'fail' | 'stall'; pattern: string } | null;
  /** Added to the wall clock only. */
  wallOffsetMs: number;
}

/** What the app has asked of the device since the page loaded. */
export interface DeviceActivity {
  activeCameraCount: number;
  deliveries: { method: DeliveryMethod; mimeType: string; name: string }[];
  feedback: FeedbackType[];
  isKeptAwake: boolean;
  openSettingsCount: number;
}

export interface LaunchOptions {
  initialState?: Partial<DeviceState>;
  isPanelHidden?: boolean;
  /** Replaces the theme of the seed. */
  theme?: ThemePreference;
  /** Replaces the workplace that the URL selects. */
  workplace?: WorkplaceSeed;
}

export interface PreviewControls {
  activity: DeviceActivity;
  advanceTime(durationMs: number): void;
  getTime(): number;
  runSql(sql: string, params: SqlValue[]): Promise<SqlRow[]>;
  setFontScale(scale: number): void;
  shiftWallClock(durationMs: number): void;
  showFiles(files: File[]): void;
  showSimulation(changes: Partial<Pick<DeviceState, 'qrText' | 'scene'>>): void;
  updateDeviceState(changes: Partial<DeviceState>): void;
}

declare global {
  interface Window {
    /** Defined once the database is seeded. */
    preview: PreviewControls;
    /** A test defines this before the page loads. */
    previewLaunchOptions?: LaunchOptions;
  }
}
