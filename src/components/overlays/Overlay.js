import { createContext, useContext, useEffect, useId, useLayoutEffect, useState } from 'react';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Portal } from 'react-native-paper';
import { useDoubleTapGuard } from '../DoubleTapGuard';

const OpenOverlays = createContext([]);
const SetOpenOverlays = createContext(null);

// Paper's dialogs leave what is under them within reach of screen readers and the Tab key.
const coveredProps = (isCovered) => ({
  'aria-hidden': isCovered,
  ...(Platform.OS === 'web' && { inert: isCovered }),
});

/**
 * For a Paper modal's surface. On iOS that is two views, and `maxHeight` reaches only the inner one,
 * so anything under 100% would cut every sheet short by that share of its own height.
 */
export const WITHIN_SCREEN = { flexShrink: 1, maxHeight: '100%', marginTop: 32 };

export function OverlayHost({ children }) {
  const [open, setOpen] = useState([]);
  return (
    <SetOpenOverlays value={setOpen}>
      <OpenOverlays value={open}>
        <Portal.Host>
          <View collapsable={false} style={styles.fill} {...coveredProps(open.length > 0)}>
            {children}
          </View>
        </Portal.Host>
      </OpenOverlays>
    </SetOpenOverlays>
  );
}

/** Lifts a dialog or sheet over the app, clear of the keyboard, for as long as it is rendered. */
export function Overlay({ title, step = title, children }) {
  const id = useId();
  const open = useContext(OpenOverlays);
  const setOpen = useContext(SetOpenOverlays);
  useEffect(() => {
    Keyboard.dismiss();
    setOpen((ids) => [...ids, id]);
    return () => setOpen((ids) => ids.filter((other) => other !== id));
  }, [id, setOpen]);
  const guardDoubleTap = useDoubleTapGuard();
  // One sheet may turn into another, which its step tells.
  useLayoutEffect(() => {
    guardDoubleTap();
    return guardDoubleTap;
  }, [guardDoubleTap, step]);

  return (
    <Portal>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          collapsable={false}
          style={styles.fill}
          {...coveredProps(open.includes(id) && open.at(-1) !== id)}
        >
          {children}
        </View>
      </KeyboardAvoidingView>
    </Portal>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
