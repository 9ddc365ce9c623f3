import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { ActionButton, Column, ConfirmDialog, useWhenFocused } from '../../components';
import { deleteGame, reopenGame, shareSummary } from '../../redux';
import { strings } from '../../strings';

export function MainAction({ game }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();

  const action =
    game.status === 'final'
      ? {
          icon: 'share-variant',
          label: strings.detail.shareSummary,
          onPress: () => dispatch(shareSummary(game.id)),
        }
      : {
          icon: 'play',
          label: strings.home.resume,
          onPress: () => navigation.replace('LiveGame', { gameId: game.id }),
        };
  return <ActionButton mode="contained" {...action} />;
}

export function GameActions({ game, opponent }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const whenFocused = useWhenFocused();
  const [question, setQuestion] = useState(null);

  const reopening = {
    title: strings.detail.reopenTitle,
    body: strings.detail.reopenBody,
    confirmLabel: strings.detail.reopen,
    onConfirm() {
      dispatch(reopenGame(game.id));
      navigation.replace('LiveGame', { gameId: game.id });
    },
  };
  const deleting = {
    danger: true,
    title: strings.detail.deleteTitle,
    body: strings.detail.deleteBody(opponent, strings.common.plays(game.events.length)),
    confirmLabel: strings.detail.delete,
    async onConfirm() {
      if (await dispatch(deleteGame(game.id))) whenFocused(navigation.goBack);
    },
  };

  return (
    <Column>
      <ActionButton
        icon="pencil"
        label={strings.detail.edit}
        onPress={() => navigation.navigate('GameForm', { gameId: game.id })}
      />
      {game.status === 'final' && (
        <ActionButton
          icon="restore"
          label={strings.detail.reopen}
          onPress={() => setQuestion(reopening)}
        />
      )}
      <ActionButton
        danger
        mode="outlined"
        icon="delete-outline"
        label={strings.detail.delete}
        onPress={() => setQuestion(deleting)}
      />
      {question && <ConfirmDialog {...question} onClose={() => setQuestion(null)} />}
    </Column>
  );
}
