import type { DeviceState, LaunchOptions, SeedName } from '@dev/device/types';
import type { Page } from '@playwright/test';
import type { SqlRow, SqlValue } from '@/platform/database';
import type { Workplace } from './workplace';

import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';

import { MAX_PIN_LENGTH } from '@/domain/settings/pins';
import { DAY_MS } from '@/domain/time/units';
import { ADMIN_PIN } from '@dev/seed/credentials';

import { DEFAULT_DATE_TIME, parseDateTime } from './time';
import { buildWorkplaceSeed } from './workplace';

/** Playwright's clock takes a 32-bit duration, and no timer of the app is this long. */
const MAX_FAST_FORWARD_MS = DAY_MS;

export interface TestFile {
  buffer: Buffer;
  mimeType: string;
  name: string;
}

/** Drives one simulated phone. */
export class Device {
  readonly page: Page;

  private readonly launchOptions: LaunchOptions;

  constructor(page: Page, launchOptions: LaunchOptions) {
    this.page = page;
    this.launchOptions = launchOptions;
  }

  /** Installs and starts the app, with the clock running from `time` and nobody at the camera. Call it once. */
  async open(
    seed: SeedName | Workplace,
    {
      time = DEFAULT_DATE_TIME,
      ...state
    }: Partial<DeviceState> & { time?: string } = {},
  ) {
    const isNamedSeed = typeof seed === 'string';
    const launchOptions: LaunchOptions = {
      ...this.launchOptions,
      initialState: {
        cameraSource: 'simulated',
        isFollowingEnrolment: false,
        scene: {},
        ...this.launchOptions.initialState,
        ...state,
      },
      workplace: isNamedSeed ? undefined : buildWorkplaceSeed(seed),
    };
    await this.page.addInitScript((options) => {
      window.previewLaunchOptions = options;
    }, launchOptions);
    await this.page.clock.install({ time: parseDateTime(time) });
    await this.page.goto(isNamedSeed ? `/?seed=${seed}` : '/');
    await this.waitForLaunch();
  }

  /** Restarts the app. The database, the device state and the clock continue. */
  async reload() {
    await this.page.reload();
    await this.waitForLaunch();
  }

  async enterPin(pin: string) {
    for (const digit of pin) {
      await this.pressButton(digit);
    }
    if (pin.length < MAX_PIN_LENGTH) {
      await this.pressButton('Confirm PIN');
    }
  }

  /** Goes from the Punch screen to the Admin menu. */
  async openAdmin(pin = ADMIN_PIN) {
    await this.pressButton('Admin');
    await this.enterPin(pin);
    await expect(
      this.page.getByRole('button', { name: 'Confirm PIN' }),
    ).toBeHidden();
  }

  /** Presses the button whose whole name is `name`, or matches it. */
  pressButton(name: RegExp | string) {
    return this.page.getByRole('button', { exact: true, name }).click();
  }

  /** Sets the field labelled `fieldLabel` to `value`, which is `yyyy-MM-dd` or `HH:mm`. */
  async pickDateTime(fieldLabel: string, value: string) {
    await this.page
      .getByRole('button')
      .and(this.page.locator(`[aria-label^="${fieldLabel}: "]`))
      .click();
    await this.page.getByLabel('Picker value').fill(value);
    await this.pressButton('OK');
  }

  /** An empty `scene` shows nobody. */
  setScene(scene: DeviceState['scene']) {
    return this.page.evaluate(
      (changes) => window.preview.showSimulation(changes),
      { scene },
    );
  }

  showQrText(qrText: string | null) {
    return this.page.evaluate(
      (changes) => window.preview.showSimulation(changes),
      { qrText },
    );
  }

  /** Plays images or a video to the camera. The real models and the QR decoder then run. */
  showCameraFiles(files: TestFile[]) {
    return this.page.evaluate(
      (entries) =>
        window.preview.showFiles(
          entries.map(
            ({ bytes, name, type }) => new File([bytes], name, { type }),
          ),
        ),
      files.map(({ buffer, mimeType, name }) => ({
        bytes: new Uint8Array(buffer),
        name,
        type: mimeType,
      })),
    );
  }

  setState(state: Partial<DeviceState>) {
    return this.page.evaluate(
      (changes) => window.preview.updateDeviceState(changes),
      state,
    );
  }

  /** Holds the next statement that matches `pattern`, and so every later one, until `restoreSql`. */
  stallSql(pattern: RegExp) {
    return this.setState({
      sqlFault: { effect: 'stall', pattern: pattern.source },
    });
  }

  failSql(pattern: RegExp) {
    return this.setState({
      sqlFault: { effect: 'fail', pattern: pattern.source },
    });
  }

  restoreSql() {
    return this.setState({ sqlFault: null });
  }

  /** A read sees only committed data. The app notices a write at its next query. */
  async runSql<Row = SqlRow>(sql: string, params: SqlValue[] = []) {
    const rows = await this.page.evaluate(
      (statement) => window.preview.runSql(statement.sql, statement.params),
      { params, sql },
    );
    return rows as Row[];
  }

  /** Simulates elapsed time: both clocks move, and each due timer fires once. */
  async advanceTime(durationMs: number) {
    const fastForwardMs = Math.min(durationMs, MAX_FAST_FORWARD_MS);
    await this.page.evaluate(
      (remainingMs) => window.preview.advanceTime(remainingMs),
      durationMs - fastForwardMs,
    );
    await this.page.clock.fastForward(fastForwardMs);
  }

  /** Simulates a change in the system settings: only the wall clock moves. */
  shiftWallClock(durationMs: number) {
    return this.page.evaluate(
      (shiftMs) => window.preview.shiftWallClock(shiftMs),
      durationMs,
    );
  }

  /** Advances to a later `dateTime`, or shifts the wall clock back to an earlier one. */
  async setTime(dateTime: string) {
    const currentTime = await this.page.evaluate(() =>
      window.preview.getTime(),
    );
    const durationMs = parseDateTime(dateTime) - currentTime;
    await (durationMs >= 0
      ? this.advanceTime(durationMs)
      : this.shiftWallClock(durationMs));
  }

  /** react-native-web derives `AppState` from the document's visibility. */
  setAppState(appState: 'active' | 'background') {
    return this.page.evaluate(
      (value) => {
        Object.defineProperty(document, 'visibilityState', {
          configurable: true,
          value,
        });
        document.dispatchEvent(new Event('visibilitychange'));
      },
      appState === 'active' ? 'visible' : 'hidden',
    );
  }

  getActivity() {
    return this.page.evaluate(() => window.preview.activity);
  }

  /** Resolves the file that `action` makes the app share or save. */
  async receiveFile(action: () => Promise<unknown>) {
    const [download] = await Promise.all([
      this.page.waitForEvent('download', { timeout: 0 }),
      action(),
    ]);
    const { deliveries } = await this.getActivity();
    const [delivery] = deliveries.slice(-1);
    return { ...delivery, buffer: await readFile(await download.path()) };
  }

  /** Answers the file picker that `action` opens. A null `file` cancels it. */
  async chooseFile(action: () => Promise<unknown>, file: TestFile | null) {
    const [chooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      action(),
    ]);
    await (file === null
      ? chooser
          .element()
          .evaluate((input) => input.dispatchEvent(new Event('cancel')))
      : chooser.setFiles({
          buffer: file.buffer,
          mimeType: file.mimeType,
          name: file.name,
        }));
  }

  private async waitForLaunch() {
    await this.page.locator('#app').getByRole('button').first().waitFor();
  }
}
