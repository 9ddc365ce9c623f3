import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { ActionButton, Question, TextField } from '../../components';
import { deleteEverything } from '../../redux';
import { strings } from '../../strings';

const say = strings.settings;

function TypedConfirmation({ onClose }) {
  const dispatch = useDispatch();
  const [isConfirmed, setConfirmed] = useState(false);
  return (
    <Question
      danger
      title={say.deleteTitle}
      body={say.deleteBody}
      confirmLabel={say.deleteConfirm}
      canConfirm={isConfirmed}
      onConfirm={() => dispatch(deleteEverything())}
      onClose={onClose}
    >
      {/* Uncontrolled: a value passed through Paper's portal arrives late and moves the cursor. */}
      <TextField
        label={say.deleteField}
        autoCapitalize="characters"
        onChange={(typed) => setConfirmed(typed.trim() === say.deleteWord)}
      />
    </Question>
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
        label={say.deleteAll}
        onPress={() => setAsking(true)}
      />
      {isAsking && <TypedConfirmation onClose={() => setAsking(false)} />}
    </>
  );
}
