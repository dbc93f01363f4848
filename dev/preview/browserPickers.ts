import type {
  DocumentPicker,
  ImagePicker,
  PickedFile,
} from '../../src/platform/files';

function readPickedFile(file: File): Promise<PickedFile> {
  return new Promise(resolve => {
    const reader = new FileReader();
    reader.onload = () =>
      resolve({
        uri: reader.result as string,
        name: file.name,
        mimeType: file.type,
        sizeBytes: file.size,
      });
    reader.readAsDataURL(file);
  });
}

function chooseFiles(accept: string, multiple: boolean): Promise<PickedFile[]> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept,
      multiple,
      hidden: true,
    });
    function settleSelection(): void {
      resolve(Promise.all(Array.from(input.files ?? [], readPickedFile)));
      input.remove();
    }
    input.addEventListener('change', settleSelection);
    input.addEventListener('cancel', settleSelection);
    document.body.append(input);
    input.click();
  });
}

export const browserImagePicker: ImagePicker = {
  pickImages: maxCount => chooseFiles('image/*', maxCount > 1),
};

export const browserDocumentPicker: DocumentPicker = {
  pickSpreadsheet: async () =>
    (await chooseFiles('.csv,.tsv,.txt,.xlsx,.xls', false))[0],
  saveTextFile({name, mimeType, text}) {
    const href = URL.createObjectURL(new Blob([text], {type: mimeType}));
    Object.assign(document.createElement('a'), {href, download: name}).click();
    return Promise.resolve(true);
  },
};
