// React Native's real renderer and event system, with only the native side replaced.
import { act } from 'react';
import { Platform } from 'react-native';

/** `[left, top, width, height]` by test id. */
export const mockBoxes = {};
/** What was last set on a view without a render, by test id. */
export const mockOpacities = {};
/** How far right the screen began a slide that is under way, and how late measurements answer. */
export const mockLayout = { slideStart: 0, lateByMs: 0 };

const mockAnswer = (report, ...values) =>
  mockLayout.lateByMs ? setTimeout(report, mockLayout.lateByMs, ...values) : report(...values);

jest.mock('react-native/Libraries/ReactPrivate/ReactNativePrivateInterface', () => ({
  BatchedBridge: { registerCallableModule() {} },
  ReactNativeViewConfigRegistry: {
    register: (name) => name,
    get: (name) => ({ uiViewClassName: name, validAttributes: {} }),
    customDirectEventTypes: {},
    customBubblingEventTypes: Object.fromEntries(
      ['Start', 'Move', 'End', 'Cancel'].map((phase) => [
        `topTouch${phase}`,
        {
          phasedRegistrationNames: {
            bubbled: `onTouch${phase}`,
            captured: `onTouch${phase}Capture`,
          },
        },
      ]),
    ),
  },
  RawEventEmitter: { emit() {} },
  ReactFiberErrorDialog: { showErrorDialog: () => true },
  createAttributePayload: (props) => props,
  diffAttributePayloads: () => null,
  deepFreezeAndThrowOnMutationInDev() {},
  createPublicRootInstance: () => ({}),
  createPublicInstance: (tag, config, { memoizedProps: { testID } }) => ({
    setNativeProps: ({ opacity }) => (mockOpacities[testID] = opacity),
    measure(report) {
      const [left, top, width, height] = mockBoxes[testID];
      mockAnswer(report, 0, 0, width, height, left + mockLayout.slideStart, top);
    },
    // Unlike `measure`, this leaves transforms out (DOM.cpp).
    measureLayout: (ancestor, report) => mockAnswer(report, ...mockBoxes[testID]),
  }),
}));
// Jest's own View is a class whose `measure` never answers.
jest.mock('react-native/Libraries/Components/View/View', () => ({
  __esModule: true,
  default: 'RCTView',
}));

let sendEvent;
const views = {};
const nativeCalls = {
  registerEventHandler: (handler) => (sendEvent = handler),
  createNode(tag, name, rootTag, { testID }, fiber) {
    views[testID] = { tag, fiber };
    return {};
  },
  unstable_getCurrentEventPriority: undefined,
};
global.nativeFabricUIManager = new Proxy(nativeCalls, {
  get: (calls, name) => (name in calls ? calls[name] : () => ({})),
});

/**
 * Draws `element` and runs its effects before returning. Outside `act`, React spreads that work
 * over as many real ticks as the machine needs, and fake timers do not wait for those.
 */
export function renderNatively(element) {
  const { render } = jest.requireActual(
    'react-native/Libraries/Renderer/implementations/ReactFabric-dev',
  );
  act(() => {
    render(element, 1, null, true, {});
  });
}

/** Fingers on the screen, each named for the view that it landed on. `now` stamps their touches. */
export function createHand(now = () => performance.now()) {
  const down = new Map();
  let firstName;
  function send(phase, name, touch) {
    // Android sends every finger to the first one's view (JSTouchDispatcher.kt).
    const { tag, fiber } = views[Platform.OS === 'android' ? firstName : name];
    const changed = { ...touch, target: tag, timestamp: now() };
    sendEvent(fiber, `topTouch${phase}`, {
      ...changed,
      changedTouches: [changed],
      touches: [...down.values()],
    });
  }
  const end = (phase) => (name) => {
    const touch = down.get(name);
    down.delete(name);
    send(phase, name, touch);
  };
  return {
    /** In the view's middle, unless a `pageX` is given. */
    land(name, spot) {
      const [left, top, width, height] = mockBoxes[name];
      const taken = [...down.values()].map(({ identifier }) => identifier);
      const identifier = [0, 1, 2].find((id) => !taken.includes(id));
      if (down.size === 0) firstName = name;
      down.set(name, { identifier, pageX: left + width / 2, pageY: top + height / 2, ...spot });
      send('Start', name, down.get(name));
    },
    slide(name, by) {
      down.get(name).pageY -= by;
      send('Move', name, down.get(name));
    },
    lift: end('End'),
    cancel: end('Cancel'),
  };
}
