import 'react-native-gesture-handler/jestSetup';

import { format } from 'node:util';

import { setUpTests } from 'react-native-reanimated';

setUpTests();

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

// An icon whose font is not loaded yet sets its state outside act().
jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  isLoaded: () => true,
  useFonts: () => [true, null],
}));

// FlashList's own jestSetup.js substitutes RecyclerView, which version 2.0.2 does not export.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 60 }),
}));

// The test renderer has no native views, and a sheet warns when its scroll view has no handle.
jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({ findNodeHandle: () => 1 }));

// Violations are collected and reported after the test, because the code under test may catch a
// thrown error. A test that expects console output replaces the method with jest.spyOn.
const violations: string[] = [];

for (const method of ['error', 'warn'] as const) {
  console[method] = (...args: unknown[]) => {
    violations.push(`Unexpected console.${method}: ${format(...args)}`);
  };
}

for (const apiName of ['fetch', 'XMLHttpRequest']) {
  Object.defineProperty(globalThis, apiName, {
    configurable: true,
    writable: true,
    value: function rejectRequest(): never {
      const message = `Unexpected network request through ${apiName}`;
      violations.push(message);
      throw new Error(message);
    },
  });
}

afterEach(() => {
  if (violations.length > 0) throw new Error([...new Set(violations.splice(0))].join('\n\n'));
});
