const RESTING_MS = 500;

const contains = ({ left, top, width, height }, { pageX, pageY }) =>
  pageX >= left && pageX <= left + width && pageY >= top && pageY <= top + height;

/**
 * Turns touches into presses, each finger by itself. Pressable can't: it follows one finger for the
 * whole screen, and Android sends every finger to the first one's view. So a touch is matched to a
 * button by where it lands. A button is `{ box(), showPressed(isPressed), press() }`.
 */
export function createFingers() {
  const buttons = new Set();
  const fingers = new Map();

  function forget(identifier) {
    const finger = fingers.get(identifier);
    fingers.delete(identifier);
    finger?.button.showPressed(false);
    return finger;
  }

  // The fingers that are still down have now been held while another tapped.
  const overtakeAll = () => fingers.forEach((finger) => (finger.isOvertaken = true));

  function land(touch) {
    for (const button of buttons) {
      const box = button.box();
      if (!contains(box, touch)) continue;
      overtakeAll();
      fingers.set(touch.identifier, { button, box, since: performance.now() });
      button.showPressed(true);
      return;
    }
  }

  function lift(touch) {
    const finger = forget(touch.identifier);
    if (!finger || !buttons.has(finger.button) || !contains(finger.box, touch)) return;
    if (finger.isOvertaken && performance.now() - finger.since > RESTING_MS) return;
    overtakeAll();
    finger.button.press();
  }

  return {
    /** Gives a function that removes the button again. */
    add(button) {
      buttons.add(button);
      return () => void buttons.delete(button);
    },
    cancelAll: () => [...fingers.keys()].forEach(forget),
    onTouchStart({ nativeEvent: { changedTouches } }) {
      // Identifiers are reused, and iOS reports two fingers that land together to both their views.
      for (const touch of changedTouches) forget(touch.identifier);
      for (const touch of changedTouches) land(touch);
    },
    onTouchEnd(event) {
      // Or a browser's click would press the button again. A smear can't be canceled, but brings none.
      if (event.cancelable) event.preventDefault();
      for (const touch of event.nativeEvent.changedTouches) lift(touch);
    },
    onTouchCancel({ nativeEvent: { changedTouches } }) {
      for (const touch of changedTouches) forget(touch.identifier);
    },
  };
}
