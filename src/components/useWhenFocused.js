import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

/**
 * Gives `whenFocused(action)` for navigating after a write. A slow write may outlast its screen,
 * so the action waits while another screen is on top, and is dropped once this one has closed.
 */
export function useWhenFocused() {
  const [action, setAction] = useState(null);
  useFocusEffect(
    useCallback(() => {
      if (!action) return;
      setAction(null);
      action();
    }, [action]),
  );
  return (next) => setAction(() => next);
}
