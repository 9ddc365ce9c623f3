import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { importBackup, pickBackup } from '../redux';
import { strings } from '../strings';
import { ActionButton } from './buttons';
import { ConfirmDialog } from './overlays/ConfirmDialog';
import { Caption } from './Typography';
import { useOneAtATime } from './useOneAtATime';

/** Picks a backup, shows its counts, and imports it once the user confirms. */
export function ImportButton({ mode }) {
  const dispatch = useDispatch();
  const oneAtATime = useOneAtATime();
  const [picked, setPicked] = useState(null);
  const pick = () => oneAtATime(async () => setPicked(await dispatch(pickBackup())));
  return (
    <>
      <ActionButton
        mode={mode}
        icon="tray-arrow-down"
        label={strings.backup.import}
        onPress={pick}
      />
      {picked && (
        <ConfirmDialog
          title={strings.backup.confirmTitle}
          body={picked.counts.map(strings.backup.countLine).join('\n')}
          confirmLabel={strings.backup.confirm}
          onConfirm={() => dispatch(importBackup(picked.records))}
          onClose={() => setPicked(null)}
        >
          <Caption>{strings.backup.confirmNote}</Caption>
        </ConfirmDialog>
      )}
    </>
  );
}
