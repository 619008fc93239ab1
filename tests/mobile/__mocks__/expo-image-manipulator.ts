export const ImageManipulator = { manipulate: jest.fn() };
export const SaveFormat = { JPEG: 'jpeg' };
