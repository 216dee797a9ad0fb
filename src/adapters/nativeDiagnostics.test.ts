// These tests run the real Sentry SDK and replace only its transport.
import * as Sentry from '@sentry/react-native';

import { createNativeDiagnostics } from './nativeDiagnostics';

const mockEnvelopes = [];

jest.mock('@sentry/react-native', () => {
  // The SDK starts an interval on import, which would keep the test process alive.
  jest.useFakeTimers();
  const sdk = jest.requireActual('@sentry/react-native');
  jest.useRealTimers();
  const createTransport = () => ({
    send: async (envelope) => {
      mockEnvelopes.push(envelope);
      return {};
    },
    flush: async () => true,
  });
  return {
    __esModule: true,
    ...sdk,
    init: jest.fn((options) => sdk.init({ ...options, transport: createTransport })),
  };
});

const DSN = 'https://key@sentry.invalid/1';

beforeEach(() => {
  jest.clearAllMocks();
  mockEnvelopes.length = 0;
});

async function waitForDelivery() {
  await new Promise((resolve) => setTimeout(resolve));
  await Sentry.flush();
}

async function sendReport(error) {
  const diagnostics = createNativeDiagnostics(DSN, 'app@1.0.0');
  diagnostics.setEnabled(true);
  diagnostics.reportError(error);
  await waitForDelivery();
  const [[, [[, event]]]] = mockEnvelopes;
  return event;
}

it('sends only the fields that the privacy screen names', async () => {
  const event = await sendReport(new TypeError('failed'));

  expect(Object.keys(JSON.parse(JSON.stringify(event))).sort()).toEqual([
    'contexts',
    'event_id',
    'exception',
    'level',
    'platform',
    'release',
    'sdk',
    'timestamp',
  ]);
});

it('tells Sentry not to record the IP address', async () => {
  const event = await sendReport(new TypeError('failed'));

  expect(event.sdk.settings).toEqual({ infer_ip: 'never' });
});

it.each([
  ['a message', new Error('Failed query, params: secret')],
  ['a message that resembles stack frames', new Error('params:\n    at secret (secret.md:1:2)')],
  ['a cause', new Error('failed', { cause: new Error('secret') })],
  ['a thrown string', 'secret'],
  ['a thrown object', { secret: 'secret' }],
])('sends no text from %s', async (_description, error) => {
  await sendReport(error);

  expect(JSON.stringify(mockEnvelopes)).not.toContain('secret');
});

it('sends an error from before the preference was read', async () => {
  const diagnostics = createNativeDiagnostics(DSN, 'app@1.0.0');
  diagnostics.reportError(new RangeError('early'));

  diagnostics.setEnabled(true);
  await waitForDelivery();

  expect(mockEnvelopes).toHaveLength(1);
});

it('does not send an early error of an opted-out student after a later opt-in', async () => {
  const diagnostics = createNativeDiagnostics(DSN, 'app@1.0.0');
  diagnostics.reportError(new RangeError('early'));
  diagnostics.setEnabled(false);

  diagnostics.setEnabled(true);
  await waitForDelivery();

  expect(mockEnvelopes).toEqual([]);
});

it('drops an unhandled error after an opt-out', async () => {
  const diagnostics = createNativeDiagnostics(DSN, 'app@1.0.0');
  diagnostics.setEnabled(true);
  await waitForDelivery();

  diagnostics.setEnabled(false);
  Sentry.captureException(new Error('unhandled'));
  await waitForDelivery();

  expect(mockEnvelopes).toEqual([]);
});

it.each([
  ['without a DSN', undefined, true],
  ['for a student who opted out', DSN, false],
])('does not start the SDK %s', async (_description, dsn, isEnabled) => {
  createNativeDiagnostics(dsn, 'app@1.0.0').setEnabled(isEnabled);
  await waitForDelivery();

  expect(Sentry.init).not.toHaveBeenCalled();
});
