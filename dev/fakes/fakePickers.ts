import type {
  DocumentPicker,
  ImagePicker,
  PickedFile,
} from '../../src/platform/files';

export interface FakePickers extends ImagePicker, DocumentPicker {
  /** Sets what the user chooses in the next picker; without a call, the user cancels. */
  setNextSelection(files: PickedFile[]): void;
  savedFiles: {name: string; text: string}[];
}

export function createFakePickers(): FakePickers {
  let nextSelection: PickedFile[] = [];
  const savedFiles: FakePickers['savedFiles'] = [];
  return {
    savedFiles,
    setNextSelection(files) {
      nextSelection = [...files];
    },
    pickImages: () => Promise.resolve(nextSelection.splice(0)),
    pickSpreadsheet: () => Promise.resolve(nextSelection.shift()),
    saveTextFile(file) {
      savedFiles.push(file);
      return Promise.resolve(true);
    },
  };
}
