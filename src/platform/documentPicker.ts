import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { DocumentPicker } from '../services/types';

export const documentPicker: DocumentPicker = {
  async pickDocument() {
    // No type filter: messengers and cloud drives report a JSON file under various MIME types.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    const uri = assets?.[0]?.uri;
    // The picker's own `size` is optional, so the cached copy is measured.
    return uri ? { uri, sizeBytes: new File(uri).size } : null;
  },
};
