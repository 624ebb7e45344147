/* eslint-env jest */
import '../../src/polyfills';
import { notifyManager, timeoutManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { setUpTests } from 'react-native-reanimated';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

setUpTests();
// Makes `Animated` finish immediately, instead of updating state after a test step has ended.
jest.spyOn(Platform, 'isDisableAnimations', 'get').mockReturnValue(true);
configure({ asyncUtilTimeout: 10_000 });

notifyManager.setNotifyFunction(notify => act(notify));

// react-query's garbage collection timers would keep the Jest process alive for minutes.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout: timer => clearTimeout(timer),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearInterval: timer => clearInterval(timer),
});
