import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import NodeFormData from 'form-data';
import { Agent } from 'node:http';
import NativeFormData from 'react-native/Libraries/Network/FormData';

const FRAME_DURATION_MS = 16;

configure({ asyncUtilTimeout: 30_000 });

// React's development build captures a stack for each element, and Jest raises this limit to 100.
Error.stackTraceLimit = 10;

// The test renderer has no native view handles, and every sheet logs a warning about that.
const logWarning = console.warn;
console.warn = (message, ...values) => {
  if (message !== "Couldn't find the scrollable node handle id!") logWarning(message, ...values);
};

// Nothing cancels the timer of a throttled cache write, which would keep the worker from exiting.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout,
  setInterval,
  clearInterval,
});

// On import, Worklets installs a version with no delay, on which an animation occupies a whole core.
beforeAll(() => {
  globalThis.requestAnimationFrame = (callback) =>
    setTimeout(() => callback(performance.now()), FRAME_DURATION_MS);
});

beforeEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
});

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default
);

jest.mock('expo-secure-store', () => {
  const values = new Map();
  return {
    getItemAsync: async (key) => values.get(key) ?? null,
    setItemAsync: async (key, value) => values.set(key, value),
    deleteItemAsync: async (key) => values.delete(key),
  };
});

jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: {
    executionEnvironment: 'bare',
    expoConfig: jest.requireActual('@zaure/mobile/app.config').default,
  },
}));

// axios reads the global FormData when it loads, so it is required after this assignment.
globalThis.FormData = NativeFormData;
const axios = jest.requireActual('axios');
const sendWithNode = jest.requireActual('axios/dist/node/axios.cjs').getAdapter('http');

function convertFormData(nativeFormData) {
  const formData = new NodeFormData();
  for (const { fieldName, string, uri, name, type } of nativeFormData.getParts()) {
    formData.append(fieldName, string ?? Buffer.from(new File(uri).bytesSync()), {
      filename: name,
      contentType: type,
    });
  }
  return formData;
}

// During a long render the server can close an idle connection, and its reuse would then fail.
const httpAgent = new Agent({ keepAlive: false });

// Jest has no native XMLHttpRequest, so the app's requests go through Node's HTTP client.
axios.defaults.adapter = (config) => {
  const data = config.data instanceof NativeFormData ? convertFormData(config.data) : config.data;
  return sendWithNode({ ...config, data, httpAgent, proxy: false });
};
