import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { toLocalFile } from './toLocalFile';

export const pickers = {
  /** The system's photo picker needs no library permission. */
  async pickPhotos({ isMultiple }) {
    const { canceled, assets } = await launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsMultipleSelection: isMultiple,
    });
    return canceled ? [] : assets.map(toLocalFile);
  },

  async pickFiles({ isMultiple, mimeTypes = ['*/*'] }) {
    const { canceled, assets } = await getDocumentAsync({
      type: mimeTypes,
      multiple: isMultiple,
      copyToCacheDirectory: true,
    });
    return canceled ? [] : assets.map(asset => toLocalFile({ ...asset, fileName: asset.name }));
  },
};
