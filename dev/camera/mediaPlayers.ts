import type { CameraAccess } from '@/platform/camera';

const IMAGE_DURATION_MS = 300;

export interface MediaPlayer {
  getPicture(): { height: number; image: CanvasImageSource; width: number };
  stop(): void;
}

function openWebcamStream(): Promise<MediaStream> {
  return navigator.mediaDevices.getUserMedia({ video: { facingMode: 'user' } });
}

function stopStream(stream: MediaStream): void {
  stream.getTracks().forEach((track) => track.stop());
}

export async function requestWebcamAccess(): Promise<CameraAccess> {
  try {
    stopStream(await openWebcamStream());
    return 'granted';
  } catch (error) {
    return error instanceof DOMException && error.name === 'NotAllowedError'
      ? 'denied'
      : 'unavailable';
  }
}

async function playVideo(
  source: { src: string } | { srcObject: MediaStream },
  releaseSource: () => void,
): Promise<MediaPlayer> {
  const video = document.createElement('video');
  Object.assign(video, { loop: true, muted: true, playsInline: true }, source);
  await video.play();
  return {
    getPicture: () => ({
      height: video.videoHeight,
      image: video,
      width: video.videoWidth,
    }),
    stop() {
      video.pause();
      releaseSource();
    },
  };
}

/** Shows `files` in a loop, in the order of their names. */
async function playImages(files: File[]): Promise<MediaPlayer> {
  const sortedFiles = files.toSorted((left, right) =>
    left.name.localeCompare(right.name, 'en', { numeric: true }),
  );
  const images = await Promise.all(
    sortedFiles.map((file) => createImageBitmap(file)),
  );
  const startTime = performance.now();
  return {
    getPicture() {
      const index = Math.floor(
        (performance.now() - startTime) / IMAGE_DURATION_MS,
      );
      const image = images[index % images.length];
      return { height: image.height, image, width: image.width };
    },
    stop: () => images.forEach((image) => image.close()),
  };
}

export async function playMedia(
  source: 'webcam' | File[],
): Promise<MediaPlayer> {
  if (source === 'webcam') {
    const stream = await openWebcamStream();
    return playVideo({ srcObject: stream }, () => stopStream(stream));
  }
  const videoFile = source.find(({ type }) => type.startsWith('video/'));
  if (videoFile === undefined) {
    return playImages(source);
  }
  const url = URL.createObjectURL(videoFile);
  return playVideo({ src: url }, () => URL.revokeObjectURL(url));
}
