import { notifyManager, timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

setUpTests();
configure({ asyncUtilTimeout: 10_000 });

// React's development build captures a stack trace per element, and Jest raises the limit to 100.
Error.stackTraceLimit = 20;

// The default scheduler is a timer, which fires after the `act` scope of a test step has closed.
notifyManager.setScheduler(queueMicrotask);

// react-query's garbage collection timers would keep the Jest process alive for minutes.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout: timer => clearTimeout(timer),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearInterval: timer => clearInterval(timer),
});

// react-native-modal uses InteractionManager. Every other warning is still printed.
const printWarning = console.warn;
jest.spyOn(console, 'warn').mockImplementation((message, ...details) => {
  if (!String(message).startsWith('InteractionManager has been deprecated')) {
    printWarning(message, ...details);
  }
});
