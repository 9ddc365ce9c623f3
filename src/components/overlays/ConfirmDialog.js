import { ScrollView, StyleSheet } from 'react-native';
import { Dialog } from 'react-native-paper';
import { strings } from '../../strings';
import { GAP, GUTTER, RADIUS } from '../../theme';
import { ActionButton } from '../buttons';
import { useDoubleTapGuard } from '../DoubleTapGuard';
import { Row } from '../layout';
import { Body, Heading } from '../Typography';
import { Overlay, WITHIN_SCREEN } from './Overlay';

/** A dialog, open for as long as it is rendered. A null `cancelLabel` makes it a plain notice. */
export function ConfirmDialog({
  title,
  body,
  children,
  confirmLabel,
  cancelLabel = strings.common.cancel,
  danger,
  canConfirm = true,
  onConfirm,
  onClose,
}) {
  const guardDoubleTap = useDoubleTapGuard();
  const confirm = () => {
    // A busy phone can deliver both halves of a double tap before it draws the dialog closed.
    guardDoubleTap();
    onClose();
    onConfirm?.();
  };
  return (
    <Overlay title={title} onClose={onClose}>
      <Dialog visible onDismiss={onClose} style={styles.dialog}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <Heading>{title}</Heading>
          {body && <Body>{body}</Body>}
          {children}
        </ScrollView>
        <Row wrap style={styles.actions}>
          {cancelLabel && <ActionButton mode="text" label={cancelLabel} onPress={onClose} />}
          <ActionButton
            testID="confirm"
            mode={danger ? 'outlined' : 'contained'}
            danger={danger}
            label={confirmLabel}
            disabled={!canConfirm}
            onPress={confirm}
          />
        </Row>
      </Dialog>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: {
    ...WITHIN_SCREEN,
    marginBottom: GUTTER,
    marginHorizontal: GUTTER,
    borderRadius: RADIUS,
  },
  content: { paddingHorizontal: 24, paddingBottom: GAP, gap: 12 },
  actions: { justifyContent: 'flex-end', padding: GUTTER },
});
