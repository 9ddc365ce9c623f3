import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { pickBackup } from '../redux';
import { strings } from '../strings';
import { ActionButton } from './buttons';
import { ImportSheet } from './ImportSheet';

/** Picks a backup, and imports it once the user has seen what it would change. */
export function ImportButton({ mode }) {
  const dispatch = useDispatch();
  const [picked, setPicked] = useState(null);
  const pick = async () => {
    const backup = await dispatch(pickBackup());
    if (backup) setPicked(backup);
  };
  return (
    <>
      <ActionButton
        mode={mode}
        icon="tray-arrow-down"
        label={strings.backup.import}
        onPress={pick}
      />
      {picked && <ImportSheet {...picked} onClose={() => setPicked(null)} />}
    </>
  );
}
