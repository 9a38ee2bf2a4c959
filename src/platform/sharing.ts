import { shareAsync } from 'expo-sharing';

import type { SharingService } from '../services/types';

export const sharing: SharingService = {
  share: (fileUri, { mimeType, title }) => shareAsync(fileUri, { mimeType, dialogTitle: title }),
};
