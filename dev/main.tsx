import { createRoot } from 'react-dom/client';

import { App } from '@/App';

import { showFiles, showSimulation } from './camera/cameraSource';
import { openPreviewDatabase } from './database/previewDatabase';
import { activity } from './device/activity';
import { updateDeviceState } from './device/deviceState';
import { setFontScale } from './device/fontScale';
import { launchOptions } from './device/launchOptions';
import { mountPanel } from './panel/mountPanel';
import { seedDevice } from './seedDevice';
import { advanceTime, clock, shiftWallClock } from './services/clock';
import { createPreviewServices } from './services/previewServices';

function getElement(id: string): HTMLElement {
  const element = document.getElementById(id);
  if (element === null) {
    throw new Error(`index.html has no element with id ${id}`);
  }
  return element;
}

const [{ connection, runSql }] = await Promise.all([
  openPreviewDatabase(seedDevice),
  // A phone has its fonts before the first layout.
  ...[...document.fonts].map((font) => font.load()),
]);

window.preview = {
  activity,
  advanceTime,
  getTime: clock.getTime,
  runSql,
  setFontScale,
  shiftWallClock,
  showFiles,
  showSimulation,
  updateDeviceState,
};

if (!launchOptions.isPanelHidden) {
  mountPanel(getElement('panel'));
}

createRoot(getElement('app')).render(
  <App services={createPreviewServices(connection)} />,
);
