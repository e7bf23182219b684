import { mockBackButton } from '@test/ui/mockBackButton';
import { renderScreen } from '@test/ui/renderScreen';

import { ScreenHeader } from '..';

afterEach(() => {
  jest.restoreAllMocks();
});

it('calls onBack for the Android back button', async () => {
  const pressBackButton = mockBackButton();
  const onBack = jest.fn();
  await renderScreen(<ScreenHeader onBack={onBack} title="Step 2" />);

  await pressBackButton();

  expect(onBack).toHaveBeenCalledTimes(1);
});
