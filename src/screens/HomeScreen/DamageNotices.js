import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { ActionButton, EmptyState, ConfirmDialog } from '../../components';
import { discardDamaged, reload } from '../../redux';
import { isGameValue } from '../../storage';
import { strings } from '../../strings';

export function DamageNotice() {
  const dispatch = useDispatch();
  const damaged = useSelector((state) => state.storage.damaged);
  const [isAsking, setAsking] = useState(false);
  if (damaged.length === 0) return null;
  const lists = damaged.filter((name) => !isGameValue(name));
  return (
    <EmptyState
      isProblem
      icon="alert-circle-outline"
      title={strings.storage.damagedTitle}
      body={strings.storage.damagedBody(damaged.length - lists.length, lists)}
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
    </EmptyState>
  );
}
