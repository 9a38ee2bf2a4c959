/* eslint-disable @typescript-eslint/no-require-imports -- only `require` loads a module conditionally. */
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

// Only one root may be evaluated: the phone's libraries throw in a browser, and the preview needs a DOM.
registerRootComponent(
  Platform.OS === 'web'
    ? require('./preview/PreviewRoot').PreviewRoot
    : require('./PhoneRoot').PhoneRoot,
);
