import { act, render, screen, waitFor } from '@testing-library/react-native';
import { sql } from 'drizzle-orm';

import { DATABASE_PATH } from '@/database/openDatabase';
import { updateSettings } from '@/database/settings';
import { scenarios } from '@dev/scenarios/launch.scenarios';
import { seedTimetable } from '@dev/scenarios/midTerm';
import { runScenario } from '@dev/scenarios/scenario';
import { createTestServices } from '@test/support/createTestContext';
import { renderApp } from '@test/support/renderApp';

import { createApp } from './createApp';

const CORRUPT_CONTENT = 'not a database '.repeat(100);

async function renderWithCorruptDatabase() {
  const services = createTestServices();
  await services.fileStorage.writeFile(DATABASE_PATH, CORRUPT_CONTENT);
  return renderApp({ services });
}

it('hides the splash screen only once the first screen has its data', async () => {
  const services = createTestServices();
  let isWeekShown;
  jest.spyOn(services.appLifecycle, 'hideSplashScreen').mockImplementation(() => {
    isWeekShown = screen.queryByText('Week 4') !== null;
    services.appLifecycle.isSplashScreenVisible = false;
  });

  await renderApp({ services, scenario: seedTimetable });

  expect(isWeekShown).toBe(true);
});

it('replaces the splash screen with progress during a long launch', async () => {
  const services = createTestServices();
  await runScenario(services, scenarios['launch-progress']);
  const App = createApp(services);

  render(<App />);
  await waitFor(() => expect(services.appLifecycle.isSplashScreenVisible).toBe(false));

  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 45 });
});

it('applies the student’s dark mode choice to the system’s views', async () => {
  const { services } = await renderApp({
    scenario: ({ database }) => updateSettings(database, { colorSchemePreference: 'dark' }),
  });

  expect(services.deviceSettings).toMatchObject({
    colorSchemePreference: 'dark',
    windowColor: '#0E0F13',
  });
});

it('does not launch again at midnight', async () => {
  const { services } = await renderApp({
    scenario: seedTimetable,
    now: new Date('2027-02-07T23:59'),
  });
  const openSpy = jest.spyOn(services.sqlDriver, 'openConnection');

  await act(async () => services.clock.advanceTime(60_000));
  await screen.findByText('Week 5');

  expect(openSpy).not.toHaveBeenCalledWith(DATABASE_PATH);
});

describe('a database that cannot open', () => {
  it('opens after a retry', async () => {
    const { user } = await renderApp({
      scenario: async (context) => {
        await seedTimetable(context);
        context.services.sqlDriver.failures.inject('open');
      },
    });

    await user.press(screen.getByRole('button', { name: 'Try again' }));
    // The editor is the last part of the launch to mount.
    await screen.findByLabelText('Note editor', { includeHiddenElements: true });

    expect(screen.getByText('Week 4')).toBeOnTheScreen();
  });

  it('is left unchanged', async () => {
    const { services } = await renderWithCorruptDatabase();

    expect(await services.fileStorage.readText(DATABASE_PATH)).toBe(CORRUPT_CONTENT);
  });

  it('can be exported', async () => {
    const { services, user } = await renderWithCorruptDatabase();

    await user.press(screen.getByRole('button', { name: 'Export the notes file' }));

    expect(services.share.sentFiles).toHaveLength(1);
  });

  it('asks for an update if a newer app wrote it', async () => {
    await renderApp({ scenario: ({ database }) => database.run(sql`PRAGMA user_version = 999`) });

    expect(screen.getByText(/Update the app to open them/)).toBeOnTheScreen();
  });
});

describe('a screen that throws', () => {
  beforeEach(() => void jest.spyOn(console, 'error').mockImplementation());
  afterEach(() => console.error.mockRestore());

  it('is replaced by the error screen', async () => {
    await renderApp({ scenario: scenarios['launch-unexpected-error'] });

    expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();
  });

  it('is reported although no frame was shown', async () => {
    const { services } = await renderApp({ scenario: scenarios['launch-unexpected-error'] });

    await screen.findByText('Something went wrong');

    expect(String(services.diagnostics.sentErrors[0].cause)).toContain('no such table: classes');
  });

  it('still lets the student export a backup', async () => {
    const { services, user } = await renderApp({ scenario: scenarios['launch-unexpected-error'] });

    await user.press(await screen.findByRole('button', { name: 'Export backup' }));

    await waitFor(() =>
      expect(services.share.sentFiles).toMatchObject([{ fileName: 'Notes backup 2027-02-03.zip' }]),
    );
  });
});
