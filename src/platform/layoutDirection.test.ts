import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';

import { layoutDirection } from './layoutDirection';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));

afterEach(() => jest.restoreAllMocks());

test('reports the direction of the running app', () => {
  jest.replaceProperty(I18nManager, 'isRTL', true);

  expect(layoutDirection.isRtl()).toBe(true);
});

test.each([true, false])("setRtl(%p) overrides the device's direction", (isRtl) => {
  const allowRtl = jest.spyOn(I18nManager, 'allowRTL');
  const forceRtl = jest.spyOn(I18nManager, 'forceRTL');

  layoutDirection.setRtl(isRtl);

  expect(allowRtl).toHaveBeenLastCalledWith(isRtl);
  expect(forceRtl).toHaveBeenLastCalledWith(isRtl);
});

test('reloads through Expo, which also works in a release build', async () => {
  await layoutDirection.reloadApp();

  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});
