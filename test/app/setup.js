/* eslint-env jest */
// Runs before every test file, so it loads as little as possible. See configureRendering.ts too.
import '../../src/polyfills';
import { Platform } from 'react-native';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Makes `Animated` finish immediately, instead of updating state after a test step has ended.
// `Animated` reads the flag once, on load, so no import above may load it.
jest.spyOn(Platform, 'isDisableAnimations', 'get').mockReturnValue(true);

// Testing Library unmounts one macrotask after a test ends. A FlatList timer that fires in between
// is not a missing `act`, so React's check is on only while the test runs.
beforeEach(() => {
  global.IS_REACT_ACT_ENVIRONMENT = true;
});
afterEach(() => {
  global.IS_REACT_ACT_ENVIRONMENT = false;
});
