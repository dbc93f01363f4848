import {launchImageLibrary} from 'react-native-image-picker';
import type {ImagePicker} from '../files';

const MAX_SIDE_PX = 2048;

export const imagePicker: ImagePicker = {
  async pickImages(maxCount) {
    const {assets = [], errorCode} = await launchImageLibrary({
      mediaType: 'photo',
      // A limit of 0 means unlimited.
      selectionLimit: Math.max(1, maxCount),
      // These four options convert HEIC, which the server cannot decode, to JPEG.
      maxWidth: MAX_SIDE_PX,
      maxHeight: MAX_SIDE_PX,
      quality: 0.8,
      assetRepresentationMode: 'compatible',
    });
    if (errorCode) {
      throw new Error(`launchImageLibrary failed with errorCode ${errorCode}`);
    }
    return assets.flatMap(
      ({uri, fileName = 'photo.jpg', type = 'image/jpeg', fileSize}) =>
        uri ? [{uri, name: fileName, mimeType: type, sizeBytes: fileSize}] : [],
    );
  },
};
