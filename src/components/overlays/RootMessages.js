import { StyleSheet, View } from 'react-native';
import { ActivityIndicator, Dialog, Snackbar } from 'react-native-paper';
import { useDispatch, useSelector } from 'react-redux';
import { noteShown, problemShown, selectMessages } from '../../redux';
import { strings } from '../../strings';
import { RADIUS } from '../../theme';
import { Row } from '../layout';
import { useVoiceOver } from '../screenReader';
import { Body } from '../Typography';
import { Overlay } from './Overlay';
import { ConfirmDialog } from './ConfirmDialog';

const NOTE_MS = 4000;
// A note sits above the tab bar and Home's New game button.
const NOTE_BOTTOM = 124;

function Note({ text }) {
  const dispatch = useDispatch();
  useVoiceOver(text);
  return (
    <View pointerEvents="none" style={styles.note}>
      <Snackbar
        testID="note"
        visible
        duration={NOTE_MS}
        onDismiss={() => dispatch(noteShown(null))}
      >
        {text}
      </Snackbar>
    </View>
  );
}

function Busy({ text }) {
  useVoiceOver(text);
  return (
    <Overlay title={text}>
      <Dialog visible dismissable={false} style={styles.dialog}>
        <Row style={styles.busy}>
          <ActivityIndicator aria-label={text} size="large" />
          <Body>{text}</Body>
        </Row>
      </Dialog>
    </Overlay>
  );
}

/** The notes, problems and busy signs that any thunk can raise. */
export function RootMessages() {
  const dispatch = useDispatch();
  const { note, problem, busy } = useSelector(selectMessages);
  return (
    <>
      {note && <Note key={note} text={note} />}
      {busy && <Busy text={busy} />}
      {problem && (
        <ConfirmDialog
          {...problem}
          confirmLabel={strings.common.ok}
          cancelLabel={null}
          onClose={() => dispatch(problemShown(null))}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  note: { ...StyleSheet.absoluteFill, bottom: NOTE_BOTTOM },
  dialog: { borderRadius: RADIUS },
  busy: { paddingHorizontal: 24, paddingBottom: 24, gap: 16 },
});
