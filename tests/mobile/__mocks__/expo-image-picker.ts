export const requestMediaLibraryPermissionsAsync = jest.fn();
export const requestCameraPermissionsAsync = jest.fn();
export const launchImageLibraryAsync = jest.fn();
export const launchCameraAsync = jest.fn();

export function useCameraPermissions() {
  return [{ granted: false }];
}
