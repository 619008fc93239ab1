/** Sentry's native module. It adds the personal data that the real one can, and sends nothing. */
export const nativeSentry = {
  initNativeSdk: jest.fn(async () => true),
  captureEnvelope: jest.fn(async (_base64Envelope: string) => true),
  fetchNativeDeviceContexts: async () => ({
    user: { id: 'installation-id' },
    contexts: { device: { name: 'Amaka’s phone', model: 'Spark 20' } },
    breadcrumbs: [{ category: 'http', data: { url: '/listings?query=Lekki' } }],
  }),
  fetchNativeRelease: async () => ({ id: 'ng.zaure.app', version: '0.1.0', build: '1' }),
  fetchNativeSdkInfo: async () => null,
  fetchNativePackageName: () => 'ng.zaure.app',
  fetchModules: async () => null,
  closeNativeSdk: async () => undefined,
  disableNativeFramesTracking: jest.fn(),
  addBreadcrumb: jest.fn(),
  setContext: jest.fn(),
};

/** The events passed to captureEnvelope. An envelope has two header lines before its event. */
export function listCrashReports() {
  return nativeSentry.captureEnvelope.mock.calls.map(([base64Envelope]) =>
    JSON.parse(Buffer.from(base64Envelope, 'base64').toString().split('\n')[2])
  );
}
