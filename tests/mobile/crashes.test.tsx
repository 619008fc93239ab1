import * as Sentry from '@sentry/react-native';
import { screen, waitFor } from '@testing-library/react-native';
import * as rentalRequestsApi from '@zaure/mobile/src/api/rentalRequests';
import { startCrashReporting } from '@zaure/mobile/src/native/nativeCrashReports';
import { pressButton, renderApp } from './support/app';
import { listCrashReports, nativeSentry } from './support/nativeSentry';

// This file runs the real JavaScript SDK, which looks up its native module when it loads.
jest.mock('@sentry/react-native', () => {
  const { NativeModules } = jest.requireActual('react-native');
  NativeModules.RNSentry = jest.requireActual('./support/nativeSentry').nativeSentry;
  return jest.requireActual('@sentry/react-native');
});

/** Starts as a release build does. A development build would ask Metro to resolve each stack. */
function startReleaseReporting() {
  const developmentFlag = jest.replaceProperty(globalThis, '__DEV__', false);
  startCrashReporting('https://key@sentry.invalid/1');
  developmentFlag.restore();
}

async function waitForCrashReport() {
  await waitFor(() => expect(listCrashReports()).toHaveLength(1));
  return listCrashReports()[0];
}

async function openThrowingScreen() {
  jest.spyOn(rentalRequestsApi, 'useRentalRequestQuery').mockImplementation(() => {
    throw new Error('Render failed');
  });
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation();
  await renderApp({ path: 'rental-requests/1' });
}

afterEach(() => Sentry.close());

describe('crash reports', () => {
  test.each([undefined, ''])('are off when the DSN is %p', async (dsn) => {
    startCrashReporting(dsn);

    Sentry.captureException(new Error('Failed'));
    await Sentry.flush();

    expect(nativeSentry.initNativeSdk).not.toHaveBeenCalled();
    expect(listCrashReports()).toEqual([]);
  });

  test('start the native SDK without breadcrumbs, sessions or default personal data', () => {
    startReleaseReporting();

    expect(nativeSentry.initNativeSdk).toHaveBeenCalledWith(
      expect.objectContaining({
        maxBreadcrumbs: 0,
        enableAutoSessionTracking: false,
        sendDefaultPii: false,
      })
    );
  });

  test('omit the personal data that the native SDK adds', async () => {
    startReleaseReporting();

    Sentry.captureException(new Error('Failed'));
    const report = await waitForCrashReport();

    expect(report.contexts.device.model).toBe('Spark 20');
    expect(JSON.stringify(report)).not.toMatch(/installation-id|Amaka|Lekki/);
  });

  test('omit the values of a thrown object', async () => {
    startReleaseReporting();

    Sentry.captureException({ displayName: 'Zainab Bello' });

    expect(JSON.stringify(await waitForCrashReport())).not.toContain('Zainab');
  });

  test.each([
    ['No user "amaka@example.com"', 'No user "[email]"'],
    ['Cannot dial +234 (0) 803 123 4567', 'Cannot dial [number]'],
    ['GET /listings?latitude=6.45&query=Lekki failed', 'GET /listings?[query] failed'],
    ['periodCount must be positive, got -3', 'periodCount must be positive, got -3'],
  ])('send the message %p as %p', async (message, expectedValue) => {
    startReleaseReporting();

    Sentry.captureException(new Error(message));

    expect((await waitForCrashReport()).exception.values).toMatchObject([{ value: expectedValue }]);
  });
});

describe('a screen that throws', () => {
  test('is reported with its component', async () => {
    startReleaseReporting();

    await openThrowingScreen();

    expect(await waitForCrashReport()).toMatchObject({
      exception: { values: [{ value: 'Render failed' }] },
      contexts: { react: { componentStack: expect.stringContaining('RentalRequestScreen') } },
    });
  });

  test('is replaced by a crash screen that leads to Home', async () => {
    await openThrowingScreen();
    await screen.findByText('Something went wrong');

    await pressButton('Go home');

    expect(await screen.findByRole('tab', { name: 'Search' })).toBeSelected();
  });
});

test('an unknown link opens a not-found screen that leads to Home', async () => {
  await renderApp({ path: 'offers/spring' });
  await screen.findByText('We could not find that page');

  await pressButton('Go home');

  expect(await screen.findByRole('tab', { name: 'Search' })).toBeSelected();
});
