import { EventEmitter } from 'node:events';
import { Platform } from 'react-native';

export interface MockOutput {
  onFrame?: (frame: unknown) => void;
  scanCode?: (text: string | undefined) => void;
}

interface Connection {
  constraints: { resolutionBias: MockOutput }[];
  input: string | { position: string };
  outputs: { mirrorMode: string; output: MockOutput }[];
}

export const sessions = new Set<MockCameraSession>();

/** The native half of a vision-camera session. Tests raise its events with `emit`. */
export class MockCameraSession extends EventEmitter {
  connection: Connection | undefined;
  isStarted = false;

  constructor() {
    super();
    sessions.add(this);
  }

  addOnErrorListener(listener: () => void) {
    return this.subscribe('error', listener);
  }

  addOnInterruptionEndedListener(listener: () => void) {
    return this.subscribe('interruptionEnded', listener);
  }

  async configure([connection]: Connection[]) {
    // CameraX's `unbindAll` applies to the whole process.
    if (Platform.OS === 'android') {
      for (const session of sessions) {
        session.connection = undefined;
      }
    }
    this.connection = connection;
    return [{ dispose: jest.fn() }];
  }

  dispose() {
    sessions.delete(this);
  }

  async start() {
    this.isStarted = true;
  }

  async stop() {
    this.isStarted = false;
  }

  private subscribe(eventName: string, listener: () => void) {
    this.on(eventName, listener);
    return { remove: () => this.off(eventName, listener) };
  }
}

export function findRunningSession(): MockCameraSession | undefined {
  return [...sessions].find(
    (session) => session.isStarted && session.connection,
  );
}

/** Returns the output that follows the preview in the running session. */
export function getRunningOutput(): MockOutput {
  const connection = findRunningSession()?.connection;
  if (!connection) {
    throw new Error('No camera session is running');
  }
  return connection.outputs[1].output;
}
