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
  // The top layer is outside the frame.
  container.showPopover();
  createRoot(container).render(<Panel />);
}
