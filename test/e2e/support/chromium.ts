import { existsSync } from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  'chrome.exe',
];

const DISABLED_FEATURES = [
  // Each window preloads these pages, which costs a second of CPU time for each test.
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxPopup',
  // The switch replaces Playwright's own list, of which these affect navigation or use the network.
  'AimEnabled',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsFirstBalancedModeAutoEnable',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
];

function findChromium(): string {
  const { CHROMIUM_PATH, PATH = '' } = process.env;
  const candidatePaths = CHROMIUM_PATH
    ? [CHROMIUM_PATH]
    : EXECUTABLE_NAMES.flatMap((name) =>
        PATH.split(path.delimiter).map((directory) =>
          path.join(directory, name),
        ),
      );
  const executablePath = candidatePaths.find((candidatePath) =>
    existsSync(candidatePath),
  );
  if (executablePath === undefined) {
    throw new Error(
      CHROMIUM_PATH
        ? `CHROMIUM_PATH is ${CHROMIUM_PATH}, which does not exist`
        : `PATH has none of ${EXECUTABLE_NAMES.join(', ')}. Install Chromium, or set CHROMIUM_PATH to a Chromium or Chrome executable.`,
    );
  }
  return executablePath;
}

export const chromiumLaunchOptions = {
  // Playwright's own arguments already disable background networking, updates and sync.
  args: [
    '--disable-gpu',
    '--disable-quic',
    `--disable-features=${DISABLED_FEATURES.join(',')}`,
  ],
  executablePath: findChromium(),
};
