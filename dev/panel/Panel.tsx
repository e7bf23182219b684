import { useState, useSyncExternalStore } from 'react';

import { CameraSection } from './CameraSection';
import { DeviceSection } from './DeviceSection';
import { FaultSection } from './FaultSection';
import { TimeSection } from './TimeSection';

/** The same query as in panel.css. */
const wideWindowQuery = matchMedia('(min-width: 900px)');

function subscribeToWidth(listener: () => void) {
  wideWindowQuery.addEventListener('change', listener);
  return () => wideWindowQuery.removeEventListener('change', listener);
}

export function Panel() {
  const isWide = useSyncExternalStore(
    subscribeToWidth,
    () => wideWindowQuery.matches,
  );
  const [isOpen, setIsOpen] = useState(false);

  if (!isWide && !isOpen) {
    return (
      <button
        className="handle"
        onClick={() => setIsOpen(true)}
        title="Preview controls"
      >
        Preview controls
      </button>
    );
  }
  return (
    <aside aria-label="Preview controls">
      <header>
        <h1>Preview controls</h1>
        {!isWide && <button onClick={() => setIsOpen(false)}>Hide</button>}
      </header>
      <DeviceSection hasFrame={isWide} />
      <CameraSection />
      <FaultSection />
      <TimeSection />
    </aside>
  );
}
