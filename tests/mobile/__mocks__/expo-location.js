/* global jest */
module.exports = {
  ...jest.requireActual('expo-location'),
  getForegroundPermissionsAsync: async () => ({ status: 'undetermined', canAskAgain: true }),
};
