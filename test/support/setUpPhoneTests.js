require('react-native-gesture-handler/jestSetup');
require('@shopify/react-native-skia/jestSetup');

// Hooks run in the order of registration, so this one precedes Testing Library's cleanup.
afterEach(async () => {
  const violations = require('./controlAudit').takeControlViolations();
  // That cleanup yields first, which would let a timer set state outside act().
  await require('@testing-library/react-native/pure').cleanupAsync();
  expect(violations).toEqual([]);
});

// The preset finishes a native animation on a timer, after which the tab navigator sets state on
// another. No test step can wrap that in act(), so an animation ends at once, unfinished.
require('react-native').NativeModules.NativeAnimatedModule.startAnimatingNode = (
  _animationId,
  _nodeTag,
  _config,
  onEnd,
) => onEnd({ finished: false });

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
// The compiled build reads every export of react-native, including native modules that Jest lacks.
jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('@gorhom/bottom-sheet/src'));
// Jest has no layout engine, so a FlashList is given a phone-sized window.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 60 }),
}));
// The test renderer has no native views, and the bottom sheet warns when it finds no view handle.
jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({ findNodeHandle: () => 1 }));
// Metro bundles the source. In the compiled build, Babel does not recognize the gestures' worklets.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  jest.requireActual('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
);
