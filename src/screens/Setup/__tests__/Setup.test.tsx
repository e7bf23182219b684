import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { App } from '@/App';
import { createFakePlatform } from '@test/fakes/fakePlatform';

afterEach(() => {
  jest.restoreAllMocks();
});

it('goes one step back with the Android back button', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  render(<App services={await createFakePlatform()} />);
  fireEvent.press(await screen.findByRole('button', { name: 'Continue' }));
  await screen.findByText('Step 2 of 3');
  fireEvent.press(screen.getByRole('button', { name: 'Continue' }));
  await screen.findByText('Step 3 of 3');

  const [, handleBackPress] = addListener.mock.lastCall;
  await act(async () => handleBackPress());

  expect(screen.getByRole('heading', { name: /^Step/ })).toHaveTextContent(
    'Step 2 of 3',
  );
});
