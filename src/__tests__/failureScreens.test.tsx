import { fireEvent, render, screen } from '@testing-library/react-native';

import { createKiosk, seedEmployee } from '@test/builders/device';
import { dumpDatabase } from '@test/faults/statementFailures';
import { pressButton } from '@test/ui/pressButton';

import { App } from '../App';

describe('a database that fails to open', () => {
  let kiosk;

  beforeEach(async () => {
    kiosk = await createKiosk();
    jest
      .spyOn(kiosk, 'openConnection')
      .mockRejectedValueOnce(new Error('file is not a database'));
  });

  it('shows the cause', async () => {
    render(<App services={kiosk} />);

    expect(await screen.findByText(/file is not a database/)).toBeVisible();
  });

  it('opens the app when a retry succeeds', async () => {
    render(<App services={kiosk} />);

    await pressButton('Try again');

    expect(await screen.findByText('Add your first employee')).toBeVisible();
  });
});

describe('a database from a newer version', () => {
  it('asks for an update and leaves the data unchanged', async () => {
    const kiosk = await createKiosk();
    kiosk.sqlite.run('PRAGMA user_version = 999');
    const expectedData = dumpDatabase(kiosk.sqlite);

    render(<App services={kiosk} />);

    expect(
      await screen.findByText('Update Clockface to continue'),
    ).toBeVisible();
    expect(dumpDatabase(kiosk.sqlite)).toEqual(expectedData);
  });
});

describe('a render error', () => {
  afterEach(() => {
    jest.restoreAllMocks();
  });

  it('returns to the Punch screen on a retry', async () => {
    const kiosk = await createKiosk();
    await seedEmployee(kiosk);
    jest.spyOn(console, 'error').mockImplementation();
    const getTimeZone = jest
      .spyOn(kiosk.clock, 'getTimeZone')
      .mockImplementation(() => {
        throw new Error('injected render error');
      });
    render(<App services={kiosk} />);
    await screen.findByText('This screen stopped working');
    getTimeZone.mockRestore();

    fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

    expect(
      await screen.findByRole('button', { name: 'Clock In' }),
    ).toBeOnTheScreen();
  });
});
