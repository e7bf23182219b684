import { DateTime } from 'luxon';
import { useState, useSyncExternalStore } from 'react';

import { subscribeToTicks } from '@/hooks/clock/subscribeToTicks';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time/units';

import { advanceTime, clock, shiftWallClock } from '../services/clock';
import { PanelSection } from './controls';

const STEPS = [
  { durationMs: MINUTE_MS, label: '+1 min' },
  { durationMs: HOUR_MS, label: '+1 h' },
  { durationMs: 8 * HOUR_MS, label: '+8 h' },
  { durationMs: DAY_MS, label: '+1 day' },
];

function formatCurrentTime(): string {
  return DateTime.fromMillis(clock.getTime()).toFormat("yyyy-MM-dd'T'HH:mm");
}

export function TimeSection() {
  const currentText = useSyncExternalStore(subscribeToTicks, formatCurrentTime);
  const [editedText, setEditedText] = useState<string | null>(null);

  function applyEditedTime(moveClock: (durationMs: number) => void) {
    if (editedText) {
      moveClock(Date.parse(editedText) - clock.getTime());
      setEditedText(null);
    }
  }

  return (
    <PanelSection title="Time">
      <div className="buttons">
        {STEPS.map(({ durationMs, label }) => (
          <button key={label} onClick={() => advanceTime(durationMs)}>
            {label}
          </button>
        ))}
      </div>
      <input
        aria-label="Device time"
        onChange={({ target }) => setEditedText(target.value)}
        type="datetime-local"
        value={editedText ?? currentText}
      />
      {editedText && (
        <div className="buttons">
          {editedText > currentText && (
            <button onClick={() => applyEditedTime(advanceTime)}>
              Wait until then
            </button>
          )}
          <button
            onClick={() => applyEditedTime(shiftWallClock)}
            title="The app flags punches after a clock change"
          >
            Change the clock
          </button>
        </div>
      )}
    </PanelSection>
  );
}
