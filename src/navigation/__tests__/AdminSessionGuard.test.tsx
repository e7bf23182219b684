import { MutationObserver, QueryClientProvider } from '@tanstack/react-query';
import { act, render, screen } from '@testing-library/react-native';
import { Provider } from 'react-redux';

import { ServicesContext } from '@/context/services';
import { SettingsContext } from '@/context/settings';
import { reportUserActivity } from '@/hooks/access/userActivity';
import { createQueryClient } from '@/hooks/queryClient';
import { createAppStore } from '@/store';
import {
  closeSystemDialog,
  lockAdminSession,
  openSystemDialog,
  selectIsUnlocked,
  unlockAdminSession,
} from '@/store/adminSession';

import { MINUTE_MS, SECOND_MS } from '@/domain/time/units';
import { createFakeClock } from '@test/fakes/fakeClock';
import { resetAppState, setAppState } from '@test/native/appState';

import { AdminSessionGuard } from '../AdminSessionGuard';

let clock;
let queryClient;
let setKeepAwake;
let store;

function isUnlocked() {
  return selectIsUnlocked(store.getState());
}

/** Runs `action`, and then the renders and the timers that follow from it. */
async function runAndFlush(action: () => unknown) {
  await act(async () => {
    action();
  });
  await act(() => jest.advanceTimersByTimeAsync(SECOND_MS));
}

function advanceTime(durationMs: number) {
  return runAndFlush(() => clock.advanceTime(durationMs));
}

function dispatchAction(action: object) {
  return runAndFlush(() => store.dispatch(action));
}

/** Resolves the function that completes the mutation. */
async function startMutation() {
  let completeMutation;
  const result = new Promise((resolve) => {
    completeMutation = resolve;
  });
  const observer = new MutationObserver(queryClient, {
    gcTime: Infinity,
    mutationFn: () => result,
  });
  await runAndFlush(() => observer.mutate());
  return completeMutation;
}

function renderGuard() {
  render(
    <ServicesContext value={{ clock, setKeepAwake }}>
      <QueryClientProvider client={queryClient}>
        <Provider store={store}>
          <SettingsContext value={{ mode: 'personal' }}>
            <AdminSessionGuard />
          </SettingsContext>
        </Provider>
      </QueryClientProvider>
    </ServicesContext>,
  );
}

beforeEach(() => {
  jest.useFakeTimers();
  resetAppState();
  clock = createFakeClock();
  queryClient = createQueryClient(jest.fn());
  setKeepAwake = jest.fn();
  store = createAppStore();
  store.dispatch(unlockAdminSession());
  renderGuard();
});

afterEach(() => {
  jest.useRealTimers();
});

describe('an idle session', () => {
  it('locks after 2 minutes', async () => {
    await advanceTime(2 * MINUTE_MS);

    expect(isUnlocked()).toBe(false);
  });

  it('counts from the latest activity', async () => {
    await advanceTime(2 * MINUTE_MS - 1);
    reportUserActivity();
    await advanceTime(2 * MINUTE_MS - 1);

    expect(isUnlocked()).toBe(true);
  });

  it('locks after 2 minutes although a mutation of an earlier session is pending', async () => {
    screen.unmount();
    await startMutation();
    renderGuard();

    await advanceTime(2 * MINUTE_MS);

    expect(isUnlocked()).toBe(false);
  });

  it('locks in the background', async () => {
    await runAndFlush(() => setAppState('background'));

    expect(isUnlocked()).toBe(false);
  });

  it('stays unlocked while iOS reports inactive', async () => {
    await runAndFlush(() => setAppState('inactive'));

    expect(isUnlocked()).toBe(true);
  });

  it('locks in the background after an earlier session left a dialog open', async () => {
    await dispatchAction(openSystemDialog());
    await dispatchAction(lockAdminSession());
    await dispatchAction(unlockAdminSession());

    await runAndFlush(() => setAppState('background'));

    expect(isUnlocked()).toBe(false);
  });
});

describe('a session behind a system dialog', () => {
  beforeEach(async () => {
    await dispatchAction(openSystemDialog());
    await runAndFlush(() => setAppState('background'));
  });

  it('stays unlocked past the idle timeout', async () => {
    await advanceTime(4 * MINUTE_MS);

    expect(isUnlocked()).toBe(true);
  });

  it('stays unlocked when the result arrives before the app is active', async () => {
    await advanceTime(4 * MINUTE_MS);
    await dispatchAction(closeSystemDialog());
    await runAndFlush(() => setAppState('active'));

    expect(isUnlocked()).toBe(true);
  });

  it('locks after 5 minutes, although the mutation of the dialog is pending', async () => {
    await startMutation();

    await advanceTime(5 * MINUTE_MS);

    expect(isUnlocked()).toBe(false);
  });

  it('locks when the dialog closes after 5 minutes with timers paused', async () => {
    clock.advanceTime(5 * MINUTE_MS);

    await dispatchAction(closeSystemDialog());

    expect(isUnlocked()).toBe(false);
  });
});

describe('a session with a running mutation', () => {
  it('stays unlocked past the idle timeout', async () => {
    await startMutation();

    await advanceTime(10 * MINUTE_MS);

    expect(isUnlocked()).toBe(true);
  });

  it('locks 2 minutes after the mutation completes', async () => {
    const completeMutation = await startMutation();
    await runAndFlush(completeMutation);

    await advanceTime(2 * MINUTE_MS);

    expect(isUnlocked()).toBe(false);
  });

  it('keeps a personal device awake until the mutation completes', async () => {
    const completeMutation = await startMutation();

    await runAndFlush(completeMutation);

    expect(setKeepAwake.mock.calls).toEqual([[true], [false]]);
  });

  it('locks after 30 minutes', async () => {
    await startMutation();

    await advanceTime(30 * MINUTE_MS);

    expect(isUnlocked()).toBe(false);
  });

  it('locks in the background', async () => {
    await startMutation();

    await runAndFlush(() => setAppState('background'));

    expect(isUnlocked()).toBe(false);
  });
});
