import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time/units';
import { createFakeClock } from '@test/fakes/fakeClock';

import { createClockMonitor } from '../clockMonitor';

let clock;
let monitor;

beforeEach(() => {
  clock = createFakeClock();
  monitor = createClockMonitor(clock);
});

it('ignores elapsed time', () => {
  clock.advanceTime(DAY_MS);

  expect(monitor.detectJump()).toBe(false);
});

it('ignores a correction of one minute', () => {
  clock.shiftWallClock(MINUTE_MS);

  expect(monitor.detectJump()).toBe(false);
});

it.each([-10, 10])('detects a change of %d minutes', (minuteCount) => {
  clock.shiftWallClock(minuteCount * MINUTE_MS);

  expect(monitor.detectJump()).toBe(true);
});

describe('after a jump', () => {
  beforeEach(() => {
    clock.shiftWallClock(-HOUR_MS);
    monitor.detectJump();
  });

  it('reports it to the next caller too', () => {
    expect(monitor.detectJump()).toBe(true);
  });

  it('trusts the clock once it is set back', () => {
    clock.shiftWallClock(HOUR_MS);

    expect(monitor.detectJump()).toBe(false);
  });

  it('trusts the changed clock after an hour', () => {
    clock.advanceTime(HOUR_MS);

    expect(monitor.detectJump()).toBe(false);
  });
});
