import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { Button } from '@/components/atoms';

import { mockBackButton } from '@test/ui/mockBackButton';
import { pressButton } from '@test/ui/pressButton';
import { renderScreen } from '@test/ui/renderScreen';

import { ModalSheet } from '..';

function SheetOwner({ isBusy = false }) {
  const [isOpen, setIsOpen] = useState(false);
  const [pressCount, setPressCount] = useState(0);
  return (
    <>
      <Button label="Open" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ModalSheet
          onClose={isBusy ? null : () => setIsOpen(false)}
          title="Sheet"
        >
          <Button
            label={`Count ${pressCount}`}
            onPress={() => setPressCount(pressCount + 1)}
          />
        </ModalSheet>
      )}
    </>
  );
}

async function openSheet(props = {}) {
  const navigation = await renderScreen(<SheetOwner {...props} />);
  await pressButton('Open');
  return navigation;
}

afterEach(() => {
  jest.restoreAllMocks();
});

it('updates its content with the state of its owner', async () => {
  await openSheet();

  await pressButton('Count 0');

  expect(screen.getByText('Count 1')).toBeOnTheScreen();
});

it('hides the screen behind it from screen readers', async () => {
  await openSheet();

  expect(screen.queryByRole('button', { name: 'Open' })).toBeNull();
});

it('is removed with its screen', async () => {
  const navigation = await openSheet();

  await act(async () => navigation.goBack());

  expect(
    screen.queryByText('Sheet', { includeHiddenElements: true }),
  ).toBeNull();
});

it('closes on the escape gesture of VoiceOver', async () => {
  await openSheet();

  fireEvent(screen.getByText('Sheet'), 'accessibilityEscape');

  expect(screen.queryByText('Sheet')).toBeNull();
});

describe('the iOS back swipe', () => {
  it('is disabled while the sheet is open', async () => {
    const navigation = await openSheet();

    expect(navigation.getCurrentOptions()).toMatchObject({
      gestureEnabled: false,
    });
  });

  it('is enabled when the sheet closes', async () => {
    const navigation = await openSheet();

    await pressButton('Close');

    expect(navigation.getCurrentOptions()).toMatchObject({
      gestureEnabled: true,
    });
  });
});

describe('the Android back button', () => {
  let pressBackButton;

  beforeEach(() => {
    pressBackButton = mockBackButton();
  });

  it('closes the sheet and stays on its screen', async () => {
    await openSheet();

    await pressBackButton();

    expect(screen.getByRole('button', { name: 'Open' })).toBeOnTheScreen();
  });

  it('does nothing while the sheet is busy', async () => {
    await openSheet({ isBusy: true });

    await pressBackButton();

    expect(screen.getByText('Sheet')).toBeOnTheScreen();
  });

  it('leaves a screen that covers the sheet', async () => {
    const navigation = await openSheet();
    await act(async () => navigation.navigate('Next'));

    await pressBackButton();

    expect(navigation.getCurrentRoute()?.name).toBe('Subject');
  });
});
