import { useEffect, useEffectEvent, useRef } from 'react';

/** Props for the view under the dialogs. Once they have closed, the focus goes back where it was. */
export function useFocusReturn(isCovered) {
  const lastFocused = useRef(null);
  useEffect(() => {
    const isFocusLost = document.activeElement === document.body;
    if (!isCovered && isFocusLost) lastFocused.current?.focus({ preventScroll: true });
  }, [isCovered]);
  return { onFocus: ({ target }) => (lastFocused.current = target) };
}

/** Props for a dialog's view. On top, it takes the focus at each `step`, and Escape closes it. */
export function useDialogFocus({ isOnTop, step, onClose }) {
  const ref = useRef(null);
  const onKey = useEffectEvent(({ key, isComposing }) => {
    if (key === 'Escape' && !isComposing) onClose?.();
  });
  useEffect(() => {
    if (!isOnTop) return undefined;
    if (!ref.current.contains(document.activeElement)) ref.current.focus({ preventScroll: true });
    const listener = (event) => onKey(event);
    // A text field stops its keys from bubbling, so they are caught on their way down.
    document.addEventListener('keydown', listener, true);
    return () => document.removeEventListener('keydown', listener, true);
  }, [isOnTop, step]);
  return { ref, tabIndex: -1 };
}
