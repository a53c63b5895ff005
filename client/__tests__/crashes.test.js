import * as Sentry from '@sentry/react-native';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import Constants from 'expo-constants';
import App from '../App';
import FeedScreen from '../src/screens/FeedScreen';
import { startCrashReports } from '../src/services/crashReports';
import './support/showScreen';

jest.mock('@sentry/react-native', () => ({ init: jest.fn(), captureException: jest.fn() }));
jest.mock('../src/screens/FeedScreen', () =>
  Object.defineProperty(jest.fn(), 'name', { value: 'FeedScreen' }),
);
jest.mock('../src/theme/global.css', () => ({}));
jest.mock('expo-linking', () => ({ createURL: () => 'localexperiences://' }));

test('Sentry starts only with a DSN, and its reports carry nothing personal', async () => {
  await startCrashReports();
  expect(Sentry.init).not.toHaveBeenCalled();
  Constants.expoConfig.extra.sentryDsn = 'https://key@sentry.example/1';
  await startCrashReports();

  const [[{ beforeSend, maxBreadcrumbs }]] = Sentry.init.mock.calls;
  const value = `Failed /feed?q=wine for reader@example.com at -33.9321 with ${'t'.repeat(43)}`;
  const report = beforeSend({
    request: { url: '/s/token' },
    user: { id: 1 },
    exception: { values: [{ value }] },
  });
  expect([maxBreadcrumbs, report]).toEqual([
    0,
    { exception: { values: [{ value: 'Failed /feed… for … at … with …' }] } },
  ]);
});

test('a screen that throws is reported, and leaves a way back', async () => {
  const error = new Error('A fault in the feed');
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  FeedScreen.mockImplementation(() => {
    throw error;
  });
  await startCrashReports();
  render(<App />);
  const wayBack = await screen.findByText('Back to the feed');
  await waitFor(() => expect(Sentry.captureException).toHaveBeenCalledWith(error));
  logged.mockRestore();
  FeedScreen.mockImplementation(() => null);
  fireEvent.press(wayBack);
  expect(await screen.findByLabelText('Profile')).toBeTruthy();
});
