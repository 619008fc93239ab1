export interface SharedFile {
  /** Includes the extension, from which iOS derives the file's type. */
  name: string;
  mimeType: string;
  content: Uint8Array<ArrayBuffer>;
}
