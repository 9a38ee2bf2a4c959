import type { LayoutDirectionService } from '../../src/services/types';

export interface FakeLayoutDirection extends LayoutDirectionService {
  setRtl: jest.Mock<void, [boolean]>;
  /** Only records the call; the test then calls `restart` of `renderApp`. */
  reloadApp: jest.Mock<Promise<void>, []>;
  /** Does what a launch does: the direction from the last `setRtl` takes effect. */
  applyStoredDirection(): void;
}

export function createFakeLayoutDirection(isInitiallyRtl = false): FakeLayoutDirection {
  let isRtl = isInitiallyRtl;
  let isStoredRtl = isInitiallyRtl;

  return {
    isRtl: () => isRtl,
    setRtl: jest.fn((value) => {
      isStoredRtl = value;
    }),
    reloadApp: jest.fn(async () => {}),
    applyStoredDirection() {
      isRtl = isStoredRtl;
    },
  };
}
