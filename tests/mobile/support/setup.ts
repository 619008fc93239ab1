import { configure } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import NodeFormData from 'form-data';
import NativeFormData from 'react-native/Libraries/Network/FormData';

configure({ asyncUtilTimeout: 20_000 });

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

// Jest has no native XMLHttpRequest, so the app's requests go through Node's HTTP client.
axios.defaults.adapter = (config) => {
  const data = config.data instanceof NativeFormData ? convertFormData(config.data) : config.data;
  return sendWithNode({ ...config, data, proxy: false });
};
