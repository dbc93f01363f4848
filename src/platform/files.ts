export interface LocalFile {
  uri: string;
  name: string;
  mimeType: string;
}

/** A file in temporary storage, which the system can delete at any time. */
export interface PickedFile extends LocalFile {
  /** Undefined when the provider does not report it. */
  sizeBytes?: number;
}

export interface ImagePicker {
  /** Resolves with no images when the user cancels. Some pickers ignore `maxCount`. */
  pickImages(maxCount: number): Promise<PickedFile[]>;
}

export interface DocumentPicker {
  /** Resolves with undefined when the user cancels. */
  pickSpreadsheet(): Promise<PickedFile | undefined>;
  /** Lets the user choose where to save `text` as UTF-8. Resolves with false when they cancel. */
  saveTextFile(file: {
    name: string;
    mimeType: string;
    text: string;
  }): Promise<boolean>;
}

/** Durable storage. Persist file names, not URIs: the directory can move when the app updates. */
export interface FileStorage {
  copyFile(sourceUri: string, fileName: string): Promise<void>;
  hasFile(fileName: string): Promise<boolean>;
  getFileUri(fileName: string): string;
  deleteFile(fileName: string): Promise<void>;
  /** Returns a multipart body with `file` as the part named "file". */
  createFormData(file: LocalFile): Promise<FormData>;
}

export interface ShareSheet {
  shareText(text: string): Promise<void>;
}
