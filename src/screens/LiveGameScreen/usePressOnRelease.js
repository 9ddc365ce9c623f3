// A phone's Pressable fires as the finger lifts. The browser twin of this file does the real work.
export const usePressOnRelease = (onPress) => ({ onPress });
