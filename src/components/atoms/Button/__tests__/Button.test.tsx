import { render } from '@testing-library/react-native';

import { pressButton, pressButtonsInOneTask } from '@test/ui/pressButton';

import { Button } from '..';

it('counts two presses in one task once', async () => {
  const onPress = jest.fn();
  render(<Button label="Save" onPress={onPress} />);

  await pressButtonsInOneTask('Save', 'Save');

  expect(onPress).toHaveBeenCalledTimes(1);
});

it('counts a press in a later task', async () => {
  const onPress = jest.fn();
  render(<Button label="Save" onPress={onPress} />);

  await pressButton('Save');
  await pressButton('Save');

  expect(onPress).toHaveBeenCalledTimes(2);
});
