export async function createPreviewPhotoForm(jpegUri: string): Promise<FormData> {
  const response = await fetch(jpegUri);
  const formData = new FormData();
  formData.append('photo', await response.blob(), 'photo.jpg');
  return formData;
}
