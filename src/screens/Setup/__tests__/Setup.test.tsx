import { fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '@/App';
import { createFakePlatform } from '@test/fakes/fakePlatform';
import { mockBackButton } from '@test/ui/mockBackButton';

afterEach(() => {
  jest.restoreAllMocks();
});

it('goes one step back with the Android back button', async () => {
  const pressBackButton = mockBackButton();
  render(<App services={await createFakePlatform()} />);
  fireEvent.press(await screen.findByRole('button', { name: 'Continue' }));
  await screen.findByText('Step 2 of 3');
  fireEvent.press(screen.getByRole('button', { name: 'Continue' }));
  await screen.findByText('Step 3 of 3');

  await pressBackButton();

  expect(screen.getByRole('heading', { name: /^Step/ })).toHaveTextContent(
    'Step 2 of 3',
  );
});
