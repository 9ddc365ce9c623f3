import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useId } from 'react';
import { AppState } from 'react-native';

// A device that can't stay awake must still record, so failures are dropped.
const ignore = () => {};

/** Keeps the screen on. A browser lets go whenever the page is hidden, so it asks again on return. */
export function useScreenAwake() {
  const tag = useId();
  useEffect(() => {
    const keepAwake = () => activateKeepAwakeAsync(tag).catch(ignore);
    keepAwake();
    const subscription = AppState.addEventListener(
      'change',
      (now) => now === 'active' && keepAwake(),
    );
    return () => {
      subscription?.remove();
      deactivateKeepAwake(tag).catch(ignore);
    };
  }, [tag]);
}
