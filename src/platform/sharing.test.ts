import { shareAsync } from 'expo-sharing';

import { sharing } from './sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('opens the share sheet with the MIME type and the title', async () => {
  await sharing.share('file:///cache/report.pdf', { mimeType: 'application/pdf', title: 'Report' });

  expect(shareAsync).toHaveBeenCalledWith('file:///cache/report.pdf', {
    mimeType: 'application/pdf',
    dialogTitle: 'Report',
  });
});
