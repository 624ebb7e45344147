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
