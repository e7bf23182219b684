import './panel.css';

import { createRoot } from 'react-dom/client';

import { deviceState } from '../device/deviceState';
import { bindViewportToBody } from './deviceFrame';
import { Panel } from './Panel';

function applyFrame(): void {
  document.documentElement.dataset.frame = deviceState.getValue().frame;
}

export function mountPanel(container: HTMLElement): void {
  applyFrame();
  deviceState.subscribe(applyFrame);
  if (visualViewport) {
    bindViewportToBody(visualViewport);
  }
  // An open modal of the app would otherwise take the focus back from the panel.
  window.addEventListener(
    'focus',
    (event) => {
      if (event.composedPath().includes(container)) {
        event.stopPropagation();
      }
    },
    { capture: true },
  );
  // The top layer is outside the frame, and above the app's modals.
  container.showPopover();
  createRoot(container).render(<Panel />);
}
