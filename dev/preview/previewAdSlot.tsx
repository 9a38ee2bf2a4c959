import { type ReactNode, useEffect, useSyncExternalStore } from 'react';

import { houseAdSlot } from '../../src/platform/houseAdSlot';
import type { AdPlacement, AdRequest, AdSlot } from '../../src/services/types';
import { placeholderAdSlot } from '../placeholderAdSlot';
import type { DeviceStore } from './deviceStore';

interface PreviewAdProps {
  deviceStore: DeviceStore;
  placement: AdPlacement;
  request: AdRequest;
}

function PreviewAd({ deviceStore, placement, request }: PreviewAdProps): ReactNode {
  const { ad } = useSyncExternalStore(deviceStore.subscribe, deviceStore.getState);

  useEffect(() => {
    if (ad === 'failing') request.onFailed();
  }, [ad, request]);

  return (ad === 'house' ? houseAdSlot : placeholderAdSlot).show(placement, request);
}

export function createPreviewAdSlot(deviceStore: DeviceStore): AdSlot {
  return {
    show: (placement, request) => (
      <PreviewAd deviceStore={deviceStore} placement={placement} request={request} />
    ),
  };
}
