declare global {
  interface FormData {
    /** React Native's overload, which streams a local file without loading it into JavaScript. */
    append(name: string, file: { uri: string; name: string; type: string }): void;
  }
}

export async function createNativePhotoForm(jpegUri: string): Promise<FormData> {
  const formData = new FormData();
  formData.append('photo', { uri: jpegUri, name: 'photo.jpg', type: 'image/jpeg' });
  return formData;
}
