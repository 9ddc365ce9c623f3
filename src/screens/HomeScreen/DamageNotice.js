import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { ActionButton, Prompt, Question } from '../../components';
import { discardDamaged, reload } from '../../redux';
import { isGameValue } from '../../storage';
import { strings } from '../../strings';

const say = strings.storage;

export function DamageNotice() {
  const dispatch = useDispatch();
  const damaged = useSelector((state) => state.storage.damaged);
  const [isAsking, setAsking] = useState(false);
  if (damaged.length === 0) return null;
  const lists = damaged.filter((name) => !isGameValue(name));
  return (
    <Prompt
      isProblem
      icon="alert-circle-outline"
      title={say.damagedTitle}
      body={say.damagedBody(damaged.length - lists.length, lists)}
    >
      <ActionButton label={strings.common.tryAgain} onPress={() => dispatch(reload())} />
      <ActionButton danger mode="text" label={say.discard} onPress={() => setAsking(true)} />
      {isAsking && (
        <Question
          danger
          title={say.discardTitle}
          body={say.discardBody}
          confirmLabel={strings.forms.discard}
          onConfirm={() => dispatch(discardDamaged())}
          onClose={() => setAsking(false)}
        />
      )}
    </Prompt>
  );
}
