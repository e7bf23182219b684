import {
  cameraSource,
  showFiles,
  showSimulation,
  showWebcam,
} from '../camera/cameraSource';
import { useObservable } from '../device/observable';
import { openFileChooser } from '../services/files';
import { PanelSection } from './controls';
import { SceneControls } from './SceneControls';

async function chooseMediaFiles() {
  const files = await openFileChooser({
    accept: 'image/*,video/*',
    multiple: true,
  });
  if (files.length > 0) {
    showFiles(files);
  }
}

export function CameraSection() {
  const source = useObservable(cameraSource);
  return (
    <PanelSection title="Camera">
      <div className="buttons">
        <button
          aria-pressed={source === 'simulated'}
          onClick={() => showSimulation({})}
        >
          Simulated
        </button>
        <button aria-pressed={source === 'webcam'} onClick={showWebcam}>
          Webcam
        </button>
        <button aria-pressed={Array.isArray(source)} onClick={chooseMediaFiles}>
          Files…
        </button>
      </div>
      {source === 'simulated' ? (
        <SceneControls />
      ) : (
        <p>
          The real face models run on the webcam, one video or a loop of images.
          A single still image passes only with the photo check off.
        </p>
      )}
    </PanelSection>
  );
}
