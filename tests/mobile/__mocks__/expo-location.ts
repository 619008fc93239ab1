export const { Accuracy, PermissionStatus } = jest.requireActual('expo-location');

const UNDETERMINED_PERMISSION = { status: 'undetermined', granted: false, canAskAgain: true };

export const getForegroundPermissionsAsync = async () => UNDETERMINED_PERMISSION;
export const requestForegroundPermissionsAsync = async () => UNDETERMINED_PERMISSION;
export const getLastKnownPositionAsync = async () => null;
export const getCurrentPositionAsync = jest.fn();
