import { act, fireEvent, screen } from '@testing-library/react-native';

/** Waits for the button called `name`, presses it and flushes the resulting renders. */
export async function pressButton(name: RegExp | string) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

/** Presses the buttons with no render between the presses, as a busy JavaScript thread receives them. */
export function pressButtonsInOneTask(...names: string[]) {
  const buttons = names.map((name) => screen.getByRole('button', { name }));
  return act(async () => {
    for (const button of buttons) {
      fireEvent.press(button);
    }
  });
}
