import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { ActionButton, Column, Question, useOneAtATime } from '../../components';
import { deleteGame, reopenGame, shareSummary } from '../../redux';
import { strings } from '../../strings';

const say = strings.detail;

export function MainAction({ game }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const oneAtATime = useOneAtATime();
  const action =
    game.status === 'final'
      ? {
          icon: 'share-variant',
          label: say.shareSummary,
          onPress: () => oneAtATime(() => dispatch(shareSummary(game.id))),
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
  const [question, setQuestion] = useState(null);

  const reopening = {
    title: say.reopenTitle,
    body: say.reopenBody,
    confirmLabel: say.reopen,
    onConfirm() {
      dispatch(reopenGame(game.id));
      navigation.replace('LiveGame', { gameId: game.id });
    },
  };
  const deleting = {
    danger: true,
    title: say.deleteTitle,
    body: say.deleteBody(opponent, strings.common.plays(game.events.length)),
    confirmLabel: say.delete,
    async onConfirm() {
      if (await dispatch(deleteGame(game.id))) navigation.goBack();
    },
  };

  return (
    <Column>
      <ActionButton
        icon="pencil"
        label={say.edit}
        onPress={() => navigation.navigate('GameForm', { gameId: game.id })}
      />
      {game.status === 'final' && (
        <ActionButton icon="restore" label={say.reopen} onPress={() => setQuestion(reopening)} />
      )}
      <ActionButton
        danger
        mode="outlined"
        icon="delete-outline"
        label={say.delete}
        onPress={() => setQuestion(deleting)}
      />
      {question && <Question {...question} onClose={() => setQuestion(null)} />}
    </Column>
  );
}
