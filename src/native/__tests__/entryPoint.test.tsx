import { timeoutManager } from '@tanstack/react-query';
import {
  act,
  fireEventAsync,
  renderAsync,
  screen,
} from '@testing-library/react-native';
import { AppRegistry } from 'react-native';

import { resetSqlite } from '@test/native/sqlite';

const ADMIN_PIN = '482916';
const SETTLE_DELAY_MS = 100;

// The query cache's five-minute eviction timers must not keep Jest running.
timeoutManager.setTimeoutProvider({
  clearInterval,
  clearTimeout,
  setInterval,
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
});

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
jest.requireActual('../../../index');
const [[registeredName, getComponent]] = registerComponent.mock.calls;
const RegisteredApp = getComponent();

beforeEach(resetSqlite);

async function pressButton(name: string) {
  await fireEventAsync.press(await screen.findByRole('button', { name }));
}

async function enterPin(pin: string) {
  for (const digit of pin) {
    await pressButton(digit);
  }
}

async function setUpKiosk() {
  await fireEventAsync.press(
    await screen.findByRole('radio', { name: /^Kiosk/ }),
  );
  await pressButton('Continue');
  await pressButton('Continue');
  await enterPin(ADMIN_PIN);
  await enterPin(ADMIN_PIN);
}

/** Waits for the Punch screen, and lets the queries that it starts settle. */
async function findPunchScreenButton(name: string) {
  const button = await screen.findByRole('button', { name });
  await act(
    () => new Promise((resolve) => setTimeout(resolve, SETTLE_DELAY_MS)),
  );
  return button;
}

it('registers the component name that both native projects start', () => {
  expect(registeredName).toBe('Clockface');
});

it('opens a fresh install on the Setup screen', async () => {
  await renderAsync(<RegisteredApp />);

  expect(
    await screen.findByText('How will this device be used?'),
  ).toBeOnTheScreen();
});

it('ends a kiosk setup on the Punch screen', async () => {
  await renderAsync(<RegisteredApp />);

  await setUpKiosk();

  expect(
    await findPunchScreenButton('Add your first employee'),
  ).toBeOnTheScreen();
});

it('opens the Punch screen when the system remounts the app', async () => {
  await renderAsync(<RegisteredApp />);
  await setUpKiosk();
  await findPunchScreenButton('Admin');
  await screen.unmountAsync();

  await renderAsync(<RegisteredApp />);

  expect(await findPunchScreenButton('Admin')).toBeOnTheScreen();
});
