import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { ActionButton, ConfirmDialog, EmptyState } from '../../components';
import {
  describeValues,
  discardDamaged,
  reload,
  selectHeldValues,
  selectMissingValues,
  storeHeldCopies,
} from '../../redux';
import { strings } from '../../strings';

function Notice(props) {
  return <EmptyState isProblem icon="alert-circle-outline" {...props} />;
}

/** Stored values that were damaged after they were read, so the app still has them whole. */
export function HeldCopyNotice() {
  const dispatch = useDispatch();
  const held = useSelector(selectHeldValues);
  if (held.length === 0) return null;
  return (
    <Notice title={strings.storage.heldTitle} body={strings.storage.heldBody(describeValues(held))}>
      <ActionButton
        mode="contained"
        label={strings.storage.storeCopy}
        onPress={() => dispatch(storeHeldCopies())}
      />
    </Notice>
  );
}

export function UnreadableNotice() {
  const dispatch = useDispatch();
  const missing = useSelector(selectMissingValues);
  const [isAsking, setAsking] = useState(false);
  if (missing.length === 0) return null;
  return (
    <Notice
      title={strings.storage.damagedTitle}
      body={strings.storage.damagedBody(describeValues(missing))}
    >
      <ActionButton label={strings.common.tryAgain} onPress={() => dispatch(reload())} />
      <ActionButton
        danger
        mode="text"
        label={strings.storage.discard}
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <ConfirmDialog
          danger
          title={strings.storage.discardTitle}
          body={strings.storage.discardBody}
          confirmLabel={strings.forms.discard}
          onConfirm={() => dispatch(discardDamaged())}
          onClose={() => setAsking(false)}
        />
      )}
    </Notice>
  );
}
