import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { ActionButton, ConfirmDialog, TextField } from '../../components';
import { deleteEverything } from '../../redux';
import { strings } from '../../strings';

function TypedConfirmation({ onClose }) {
  const dispatch = useDispatch();
  const [isConfirmed, setConfirmed] = useState(false);
  return (
    <ConfirmDialog
      danger
      title={strings.settings.deleteTitle}
      body={strings.settings.deleteBody}
      confirmLabel={strings.settings.deleteConfirm}
      canConfirm={isConfirmed}
      onConfirm={() => dispatch(deleteEverything())}
      onClose={onClose}
    >
      {/* Uncontrolled: a value passed through Paper's portal arrives late and moves the cursor. */}
      <TextField
        label={strings.settings.deleteField}
        autoCapitalize="characters"
        onChange={(typed) => setConfirmed(typed.trim() === strings.settings.deleteWord)}
      />
    </ConfirmDialog>
  );
}

export function DeleteAllButton() {
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <ActionButton
        danger
        mode="outlined"
        icon="delete-outline"
        label={strings.settings.deleteAll}
        onPress={() => setAsking(true)}
      />
      {isAsking && <TypedConfirmation onClose={() => setAsking(false)} />}
    </>
  );
}
