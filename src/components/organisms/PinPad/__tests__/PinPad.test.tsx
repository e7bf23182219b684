import { render } from '@testing-library/react-native';

import { pressButtonsInOneTask } from '@test/ui/pressButton';

import { PinPad } from '..';

let onSubmit;

beforeEach(() => {
  onSubmit = jest.fn().mockResolvedValue(null);
  render(
    <PinPad
      minLength={4}
      onSubmit={onSubmit}
      prompt="Enter your PIN"
      title="PIN"
    />,
  );
});

it('keeps every digit that is pressed in one task', async () => {
  await pressButtonsInOneTask(...'007012');

  expect(onSubmit.mock.calls).toEqual([['007012']]);
});

it('submits once on a double press of the confirm key', async () => {
  await pressButtonsInOneTask(...'0070');

  await pressButtonsInOneTask('Confirm PIN', 'Confirm PIN');

  expect(onSubmit.mock.calls).toEqual([['0070']]);
});
