import { test as e2eTest } from '../../e2e/support/fixtures';
import { createScreenCapturer } from './captureScreen';

interface Fixtures {
  /** Saves the current state as `screenshots/<name>/<variant>.png`. */
  captureScreen: (name: string) => Promise<void>;
}

export const test = e2eTest.extend<Fixtures>({
  async captureScreen({ page }, use) {
    await use(await createScreenCapturer(page));
  },
  // The system theme lets the browser's colour scheme switch the app's theme in any state.
  previewOptions: { isPanelHidden: true, theme: 'system' },
});

export { expect } from '../../e2e/support/fixtures';
