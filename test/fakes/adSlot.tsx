import { Text } from 'react-native';

import type { AdPlacement, AdRequest, AdSlot } from '../../src/services/types';

export const FAKE_AD_TEXT = 'Test advertisement';

export interface FakeAdSlot extends AdSlot {
  show: jest.Mock<ReturnType<AdSlot['show']>, [AdPlacement, AdRequest]>;
  /** Reports a load failure to the latest request. */
  failLoad(): void;
}

export function createFakeAdSlot(): FakeAdSlot {
  const show: FakeAdSlot['show'] = jest.fn((_placement, _request) => <Text>{FAKE_AD_TEXT}</Text>);

  return {
    show,
    failLoad() {
      const request = show.mock.lastCall?.[1];
      if (!request) throw new Error('failLoad requires an earlier call to show');
      request.onFailed();
    },
  };
}
