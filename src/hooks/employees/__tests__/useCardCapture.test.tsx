import { act, renderHook } from '@testing-library/react-native';

import { ServicesContext } from '@/context/services';

import { createKiosk } from '@test/builders/device';

import { useCardCapture } from '../useCardCapture';

const HOLDERS = [{ code: '0047', name: 'Amara Okafor', qrToken: 'token' }];

async function renderCardCapture() {
  const kiosk = await createKiosk();
  return renderHook(useCardCapture, {
    wrapper: ({ children }) => (
      <ServicesContext value={kiosk}>{children}</ServicesContext>
    ),
  });
}

it('rejects a capture whose screen is removed before the layout', async () => {
  const { result, unmount } = await renderCardCapture();
  let capture: Promise<Uint8Array> | undefined;
  act(() => {
    capture = result.current.captureCards(HOLDERS, 'png');
  });

  unmount();

  await expect(capture).rejects.toThrow(
    'expected CardCaptureHost to be mounted',
  );
});

it('rejects a capture that starts after its screen is removed', async () => {
  const { result, unmount } = await renderCardCapture();

  unmount();

  await expect(result.current.captureCards(HOLDERS, 'png')).rejects.toThrow(
    'expected CardCaptureHost to be mounted',
  );
});
