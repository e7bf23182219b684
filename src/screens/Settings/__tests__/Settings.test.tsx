import { Picker } from '@react-native-picker/picker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '@/App';
import { completeSetup } from '@/services/setup/completeSetup';
import { ADMIN_PIN, RECOVERY_CODE } from '@dev/seed/credentials';
import { createFreshDevice } from '@test/builders/device';
import { pressButton } from '@test/ui/pressButton';

beforeEach(async () => {
  const device = await createFreshDevice();
  await completeSetup(device, {
    adminPin: ADMIN_PIN,
    owner: null,
    recoveryCode: RECOVERY_CODE,
    workplaceName: '',
  });
  render(<App services={device} />);
  for (const name of ['Admin', ...ADMIN_PIN, 'Settings']) {
    await pressButton(name);
  }
});

it('saves a rounding unit from the iOS picker wheel', async () => {
  await pressButton(/^Rounding and breaks/);
  await pressButton(/^Round to/);

  await act(async () =>
    fireEvent(screen.UNSAFE_getByType(Picker), 'valueChange', '15'),
  );
  await pressButton('Done');
  await pressButton('Save');

  expect(await screen.findByText('15 minutes · no break')).toBeOnTheScreen();
});
