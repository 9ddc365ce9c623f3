import { createContext, useContext, useId, useLayoutEffect, useState } from 'react';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Portal } from 'react-native-paper';
import { useDoubleTapGuard } from '../DoubleTapGuard';
import { useDialogFocus, useFocusReturn } from '../dialogFocus';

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

/** Whether a sheet or a dialog lies over the screens. */
export const useIsCovered = () => useContext(OpenOverlays).length > 0;

export function OverlayHost({ children }) {
  const [open, setOpen] = useState([]);
  const isCovered = open.length > 0;
  const focusProps = useFocusReturn(isCovered);
  return (
    <SetOpenOverlays value={setOpen}>
      <OpenOverlays value={open}>
        <Portal.Host>
          <View
            collapsable={false}
            style={styles.fill}
            {...focusProps}
            {...coveredProps(isCovered)}
          >
            {children}
          </View>
        </Portal.Host>
      </OpenOverlays>
    </SetOpenOverlays>
  );
}

function DialogFrame({ id, title, step, onClose, children }) {
  const open = useContext(OpenOverlays);
  const isCovered = open.includes(id) && open.at(-1) !== id;
  const focusProps = useDialogFocus({ isOnTop: !isCovered, step, onClose });
  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      collapsable={false}
      style={styles.dialog}
      {...focusProps}
      {...coveredProps(isCovered)}
    >
      {children}
    </View>
  );
}

/**
 * Lifts a dialog or sheet over the app, clear of the keyboard, for as long as it is rendered. A new
 * `step` means that it has turned into another one, which a double tap must not reach either.
 */
export function Overlay({ title, step = title, onClose, children }) {
  const id = useId();
  const setOpen = useContext(SetOpenOverlays);
  useLayoutEffect(() => {
    Keyboard.dismiss();
    setOpen((ids) => [...ids, id]);
    return () => setOpen((ids) => ids.filter((other) => other !== id));
  }, [id, setOpen]);
  const guardDoubleTap = useDoubleTapGuard();
  useLayoutEffect(() => {
    guardDoubleTap();
    return guardDoubleTap;
  }, [guardDoubleTap, step]);

  return (
    <Portal>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <DialogFrame {...{ id, title, step, onClose }}>{children}</DialogFrame>
      </KeyboardAvoidingView>
    </Portal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  dialog: { flex: 1, ...Platform.select({ web: { outlineStyle: 'none' } }) },
});
