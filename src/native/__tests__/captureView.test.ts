import type { View } from 'react-native';

import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { captureView } from '../captureView';

const VIEW = {} as View;
const OPTIONS = { format: 'png', height: 600, width: 900 } as const;

it('resolves an image of the requested size in pixels', async () => {
  jest
    .mocked(captureRef)
    .mockImplementationOnce(async (_view, { height = 0, width = 0 } = {}) => {
      const scale = Platform.OS === 'ios' ? PixelRatio.get() : 1;
      return Buffer.from(`${width * scale}x${height * scale}`).toString(
        'base64',
      );
    });

  const bytes = await captureView(VIEW, OPTIONS);

  expect(Buffer.from(bytes).toString()).toBe('900x600');
});

it('rejects when the view is not mounted', async () => {
  jest
    .mocked(captureRef)
    .mockRejectedValueOnce(new Error('No view found with reactTag: 1'));

  await expect(captureView(VIEW, OPTIONS)).rejects.toThrow('No view found');
});
