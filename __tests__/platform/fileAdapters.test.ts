import * as fileSystem from '@dr.pogodin/react-native-fs';
import * as documents from '@react-native-documents/picker';
import {launchImageLibrary} from 'react-native-image-picker';
import {documentPicker} from '../../src/platform/native/documentPicker';
import {fileStorage} from '../../src/platform/native/fileStorage';
import {imagePicker} from '../../src/platform/native/imagePicker';

jest.mock('react-native-image-picker', () => ({launchImageLibrary: jest.fn()}));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/caches',
  DocumentDirectoryPath: '/documents',
  copyFile: jest.fn(),
  mkdir: jest.fn(),
  writeFile: jest.fn(),
}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  isErrorWithCode: error => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
  saveDocuments: jest.fn(),
  types: {},
}));

describe('imagePicker', () => {
  it('requests the options that convert HEIC to JPEG', async () => {
    jest.mocked(launchImageLibrary).mockResolvedValue({didCancel: true});

    await imagePicker.pickImages(9);

    expect(launchImageLibrary).toHaveBeenLastCalledWith(
      expect.objectContaining({
        maxWidth: 2048,
        maxHeight: 2048,
        quality: 0.8,
        assetRepresentationMode: 'compatible',
      }),
    );
  });

  it('never passes the unlimited selectionLimit of 0', async () => {
    jest.mocked(launchImageLibrary).mockResolvedValue({didCancel: true});

    await imagePicker.pickImages(0);

    expect(launchImageLibrary).toHaveBeenLastCalledWith(
      expect.objectContaining({selectionLimit: 1}),
    );
  });

  it('maps an asset to a picked file', async () => {
    jest.mocked(launchImageLibrary).mockResolvedValue({
      assets: [
        {
          uri: 'file:///tmp/a.jpg',
          fileName: 'a.jpg',
          type: 'image/jpg',
          fileSize: 12,
        },
      ],
    });

    expect(await imagePicker.pickImages(1)).toEqual([
      {
        uri: 'file:///tmp/a.jpg',
        name: 'a.jpg',
        mimeType: 'image/jpg',
        sizeBytes: 12,
      },
    ]);
  });

  it('rejects when the library reports an error code', async () => {
    jest
      .mocked(launchImageLibrary)
      .mockResolvedValue({errorCode: 'permission'});

    await expect(imagePicker.pickImages(1)).rejects.toThrow(
      'errorCode permission',
    );
  });
});

describe('documentPicker', () => {
  const document = {
    uri: 'content://results',
    name: 'results.csv',
    type: null,
    size: 60,
  };

  it('returns undefined when the user cancels', async () => {
    jest.mocked(documents.pick).mockRejectedValue({code: 'OPERATION_CANCELED'});

    expect(await documentPicker.pickSpreadsheet()).toBeUndefined();
  });

  it('returns a local copy that has a type', async () => {
    jest.mocked(documents.pick).mockResolvedValue([document]);
    jest
      .mocked(documents.keepLocalCopy)
      .mockResolvedValue([
        {status: 'success', localUri: 'file:///caches/import'},
      ]);

    expect(await documentPicker.pickSpreadsheet()).toEqual({
      uri: 'file:///caches/import',
      name: 'results.csv',
      mimeType: 'application/octet-stream',
      sizeBytes: 60,
    });
  });

  it('rejects when the copy reports an error status', async () => {
    jest.mocked(documents.pick).mockResolvedValue([document]);
    jest
      .mocked(documents.keepLocalCopy)
      .mockResolvedValue([{status: 'error', copyError: 'disk full'}]);

    await expect(documentPicker.pickSpreadsheet()).rejects.toThrow('disk full');
  });

  it('encodes the URI of an exported file whose name has a slash and Chinese', async () => {
    jest.mocked(documents.saveDocuments).mockResolvedValue([{error: null}]);

    await documentPicker.saveTextFile({
      name: '决赛 1/2.csv',
      mimeType: 'text/csv',
      text: 'rank',
    });

    expect(documents.saveDocuments).toHaveBeenCalledWith(
      expect.objectContaining({
        sourceUris: ['file:///caches/%E5%86%B3%E8%B5%9B%201-2.csv'],
      }),
    );
  });
});

describe('fileStorage', () => {
  it('copies a photo into the document directory', async () => {
    await fileStorage.copyFile('file:///tmp/a.jpg', 'b.jpg');

    expect(fileSystem.copyFile).toHaveBeenCalledWith(
      'file:///tmp/a.jpg',
      '/documents/photos/b.jpg',
    );
  });

  it('gives a multipart file its uri, name and type', async () => {
    const append = jest.spyOn(FormData.prototype, 'append');

    await fileStorage.createFormData({
      uri: 'file:///a.jpg',
      name: 'a.jpg',
      mimeType: 'image/jpeg',
    });

    expect(append).toHaveBeenCalledWith('file', {
      uri: 'file:///a.jpg',
      name: 'a.jpg',
      type: 'image/jpeg',
    });
  });
});
