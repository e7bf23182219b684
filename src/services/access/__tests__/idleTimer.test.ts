import { createFakeClock } from '@test/fakes/fakeClock';

import { createIdleTimer } from '../idleTimer';

const TIMEOUT_MS = 1000;

let clock;
let timer;

beforeEach(() => {
  clock = createFakeClock();
  timer = createIdleTimer(clock, TIMEOUT_MS);
});

it('has not expired 1 ms before the timeout', () => {
  clock.advanceTime(TIMEOUT_MS - 1);

  expect(timer.hasExpired()).toBe(false);
});

it('expires at the timeout', () => {
  clock.advanceTime(TIMEOUT_MS);

  expect(timer.hasExpired()).toBe(true);
});

it('counts from the latest restart', () => {
  clock.advanceTime(TIMEOUT_MS - 1);
  timer.restartTimeout(TIMEOUT_MS);
  clock.advanceTime(TIMEOUT_MS - 1);

  expect(timer.hasExpired()).toBe(false);
});

it('ignores a restart after expiry', () => {
  clock.advanceTime(TIMEOUT_MS);
  timer.restartTimeout(TIMEOUT_MS);

  expect(timer.hasExpired()).toBe(true);
});

it('ignores a change of the wall clock', () => {
  clock.shiftWallClock(TIMEOUT_MS);

  expect(timer.hasExpired()).toBe(false);
});
