import { useEffect } from 'react';
import { View } from 'react-native';
import { DOUBLE_TAP } from './tapLog';

const shield = document.createElement('div');
shield.dataset.testid = 'double-tap-shield';
let shieldTimer;

/**
 * Lays an unseen disc over a guarded tap for the rest of its time. The timestamps decide what a
 * touch does. The disc only keeps what lies under it from lighting up, or looking ready for a click.
 */
export function shieldSpot({ x, y, at }) {
  const { ms, reach } = DOUBLE_TAP;
  const msLeft = Math.ceil(at + ms - performance.now());
  if (msLeft <= 0) return;
  // A touch at exactly the reach is dropped, and a browser counts a disc's edge as outside it.
  const radius = reach + 1;
  shield.style.cssText = `position: fixed; left: ${x - radius}px; top: ${y - radius}px;
    padding: ${radius}px; border-radius: 50%`;
  document.body.append(shield);
  clearTimeout(shieldTimer);
  shieldTimer = setTimeout(() => shield.remove(), Math.min(msLeft, ms));
}

/** Reports every touch to `taps`. A browser presses buttons by clicks, so a second half gets none. */
export function TapWatcher({ taps, ...view }) {
  useEffect(() => {
    const listening = new AbortController();
    const listen = (type, listener) =>
      window.addEventListener(type, listener, { capture: true, signal: listening.signal });
    const touchOf = ({ pointerId: id, pageX: x, pageY: y, timeStamp: at }) => ({ id, x, y, at });
    const dropSecondHalf = (event) => {
      // A click from the keyboard or a screen reader has a `detail` of 0.
      if (event.detail === 0 || !taps.isLatestSecondHalf()) return;
      event.preventDefault();
      event.stopPropagation();
    };
    listen('pointerdown', (event) => {
      taps.land(touchOf(event));
      // A busy page can hear of a later touch before the disc's timer runs.
      if (event.target === shield && !taps.isLatestSecondHalf()) shield.remove();
    });
    listen('pointerup', (event) => taps.lift(touchOf(event)));
    listen('pointercancel', (event) => taps.lift(touchOf(event)));
    listen('mousedown', dropSecondHalf);
    listen('click', dropSecondHalf);
    return () => listening.abort();
  }, [taps]);
  return <View {...view} />;
}
