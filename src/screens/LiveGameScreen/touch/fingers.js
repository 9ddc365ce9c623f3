import { distance } from '../../../components';

// A finger that is held this long while another one taps is resting, and presses nothing.
const RESTING_MS = 500;
// A finger that lifts this near to where it landed has not slid off its button.
const STEADY_POINTS = 10;

const contains = ({ left, top, width, height }, { x, y }) =>
  x >= left && x < left + width && y >= top && y < top + height;

/**
 * Turns touches into presses, each finger by itself. Pressable can't, because it follows one finger
 * for the whole screen. A button is `{ measure(report), showPressed(isPressed), press() }`.
 */
export function createFingers() {
  const buttons = new Set();
  const down = new Map();

  const ifOnButton = (button, touch, then) =>
    button.measure((box) => contains(box, touch) && then());

  function overtakeOthers(finger) {
    for (const other of down.values()) if (other !== finger) other.isOvertaken = true;
  }

  function release(finger) {
    const { button, landed, lifted, isOvertaken } = finger;
    if (!buttons.has(button) || (isOvertaken && lifted.at - landed.at > RESTING_MS)) return;
    const press = () => {
      overtakeOthers(finger);
      button.press();
    };
    if (distance(landed, lifted) <= STEADY_POINTS) press();
    else ifOnButton(button, lifted, press);
  }

  function putOn(button, finger) {
    finger.button = button;
    overtakeOthers(finger);
    // The finger may have left by the time that a measurement answers.
    if (finger.lifted) release(finger);
    else if (down.get(finger.landed.id) === finger) button.showPressed(true);
  }

  function cancel({ id }) {
    const finger = down.get(id);
    down.delete(id);
    finger?.button?.showPressed(false);
    return finger;
  }

  return {
    /** Gives a function that removes the button again. */
    add(button) {
      buttons.add(button);
      return () => void buttons.delete(button);
    },

    /** With no `button`, the finger is on whichever one lies where it landed. */
    land(touch, button) {
      cancel(touch);
      const finger = { landed: touch };
      down.set(touch.id, finger);
      if (button) putOn(button, finger);
      else buttons.forEach((each) => ifOnButton(each, touch, () => putOn(each, finger)));
    },

    lift(touch) {
      const finger = cancel(touch);
      if (!finger) return;
      finger.lifted = touch;
      if (finger.button) release(finger);
    },

    cancel,
    cancelAll: () => down.forEach(({ landed }) => cancel(landed)),
  };
}
