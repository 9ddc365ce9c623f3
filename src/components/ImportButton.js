import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { importBackup, pickBackup } from '../redux';
import { strings } from '../strings';
import { ActionButton } from './buttons';
import { Question } from './overlays/Question';
import { Caption } from './Typography';
import { useOneAtATime } from './useOneAtATime';

const say = strings.backup;

/** Picks a backup, shows its counts, and imports it once the user confirms. */
export function ImportButton({ mode }) {
  const dispatch = useDispatch();
  const oneAtATime = useOneAtATime();
  const [picked, setPicked] = useState(null);
  const pick = () => oneAtATime(async () => setPicked(await dispatch(pickBackup())));
  return (
    <>
      <ActionButton mode={mode} icon="tray-arrow-down" label={say.import} onPress={pick} />
      {picked && (
        <Question
          title={say.confirmTitle}
          body={picked.counts.map(say.countLine).join('\n')}
          confirmLabel={say.confirm}
          onConfirm={() => dispatch(importBackup(picked.records))}
          onClose={() => setPicked(null)}
        >
          <Caption>{say.confirmNote}</Caption>
        </Question>
      )}
    </>
  );
}
