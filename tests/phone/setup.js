// Runs before every screen suite, and adjusts what React Native's preset has set up.
const ReactNative = require('react-native');

// React records a stack trace for each element that it creates, and Jest makes those 100 frames deep.
Error.stackTraceLimit = 10;

// React's scheduler keeps this clock even under fake timers, and puts work off once 5 ms have
// passed on it. Each reading takes that long, so a test that races React fails on every machine.
const REACT_TIME_SLICE_MS = 5;
let schedulerTime = 0;
performance.now = () => (schedulerTime += REACT_TIME_SLICE_MS);

// Each of React Native's exports is a getter that calls `require`, which is slow under Jest.
for (const [name, { get }] of Object.entries(Object.getOwnPropertyDescriptors(ReactNative))) {
  let value;
  if (get) Reflect.defineProperty(ReactNative, name, { get: () => (value ??= get()) });
}

// The preset claims to be React Native 1000.0, which makes React Navigation use a deprecated API
// that it avoids on the version that is installed.
const { PlatformConstants } = ReactNative.NativeModules;
const constants = {
  ...PlatformConstants.getConstants(),
  reactNativeVersion: ReactNative.ReactNativeVersion,
};
PlatformConstants.getConstants = () => constants;
