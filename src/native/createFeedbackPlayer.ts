import type { FeedbackType } from '@/platform/services';

import { Image } from 'react-native';
import { trigger } from 'react-native-haptic-feedback';
import Sound from 'react-native-sound';

import failureAssetId from '@/assets/sounds/failure.wav';
import successAssetId from '@/assets/sounds/success.wav';

const HAPTIC_PATTERNS = {
  failure: 'notificationError',
  success: 'notificationSuccess',
} as const;

function loadSound(assetId: number): Sound {
  return new Sound(Image.resolveAssetSource(assetId).uri);
}

/** Starts loading both sounds, because `Sound.play` does nothing until its sound has loaded. */
export function createFeedbackPlayer(): (type: FeedbackType) => void {
  // This category respects silent mode and does not interrupt other audio.
  Sound.setCategory('Ambient');
  const sounds = {
    failure: loadSound(failureAssetId),
    success: loadSound(successAssetId),
  };

  return function playFeedback(type) {
    try {
      trigger(HAPTIC_PATTERNS[type], { enableVibrateFallback: true });
      sounds[type].play();
    } catch {
      // The result is also on screen, and a feedback error must not fail a punch.
    }
  };
}
