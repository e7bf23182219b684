import { trigger } from 'react-native-haptic-feedback';

import { playSound } from '@test/native/sound';

import { createFeedbackPlayer } from '../createFeedbackPlayer';

let playFeedback: ReturnType<typeof createFeedbackPlayer>;

beforeEach(() => {
  playFeedback = createFeedbackPlayer();
});

it.each(['failure', 'success'] as const)(
  'plays the %s sound on the first call',
  (type) => {
    playFeedback(type);

    expect(playSound.mock.calls).toEqual([[expect.stringContaining(type)]]);
  },
);

it.each([
  ['failure', 'notificationError'],
  ['success', 'notificationSuccess'],
] as const)('triggers the %s haptic pattern', (type, expectedPattern) => {
  playFeedback(type);

  expect(trigger).toHaveBeenCalledWith(expectedPattern, expect.anything());
});

it('does not throw when playback fails', () => {
  playSound.mockImplementationOnce(() => {
    throw new Error('MediaPlayer is in the error state');
  });

  expect(() => playFeedback('success')).not.toThrow();
});
