import { act } from '@testing-library/react-native';

import { SECOND_MS } from '@/domain/time/units';
import { pressButton } from '@test/ui/pressButton';
import { renderScreen } from '@test/ui/renderScreen';

import { ConfirmDialog } from '..';

let mutation;
let onConfirm;

beforeEach(async () => {
  jest.useFakeTimers();
  mutation = { error: null, isPending: false, reset: jest.fn() };
  onConfirm = jest.fn();
  await renderScreen(
    <ConfirmDialog
      confirmLabel="Delete"
      message="This can’t be undone."
      mutation={mutation}
      onCancel={jest.fn()}
      onConfirm={onConfirm}
      title="Delete this?"
    />,
  );
});

afterEach(() => {
  jest.useRealTimers();
});

it('ignores the second tap of the double tap that opened it', async () => {
  await pressButton('Delete');

  expect(onConfirm).not.toHaveBeenCalled();
});

describe('a second after it opened', () => {
  beforeEach(() => act(() => jest.advanceTimersByTimeAsync(SECOND_MS)));

  it('accepts the confirmation', async () => {
    await pressButton('Delete');

    expect(onConfirm).toHaveBeenCalledTimes(1);
  });

  it('resets the mutation on a cancellation', async () => {
    await pressButton('Cancel');

    expect(mutation.reset).toHaveBeenCalledTimes(1);
  });
});
