/** Files that survive a restart. The operating system can delete the photo picker's own copies. */
export interface FileStorage {
  /** Copies the local file at sourceUri, and returns the name of the copy. */
  saveFile(sourceUri: string): Promise<string>;
  /** The URI is valid until the app restarts: an update on iOS moves the app's directories. */
  getFileUri(fileName: string): Promise<string>;
  deleteFile(fileName: string): Promise<void>;
}
