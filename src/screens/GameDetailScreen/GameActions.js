import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import {
  ActionButton,
  ConfirmDialog,
  MessageButton,
  useWhenFocused,
  withBlank,
} from '../../components';
import {
  buildSummary,
  eventsOf,
  goalieName,
  goaliesWhoPlayed,
  isFinal,
  teamName,
} from '../../lacrosse';
import { deleteGame, reopenGame, selectNames } from '../../redux';
import { strings } from '../../strings';

export function MainAction({ game }) {
  const navigation = useNavigation();
  const names = useSelector(selectNames);
  if (!isFinal(game)) {
    const resume = () => navigation.replace('LiveGame', { gameId: game.id });
    return (
      <ActionButton mode="contained" icon="play" label={strings.home.resume} onPress={resume} />
    );
  }
  const goalies = goaliesWhoPlayed(game).map((id) => ({ value: id, label: goalieName(names, id) }));
  return (
    <MessageButton
      label={strings.detail.shareSummary}
      options={withBlank(strings.summary.everyone, goalies.length > 1 ? goalies : [])}
      messageFor={(goalieId) => buildSummary(game, names, goalieId)}
    />
  );
}

/** Edit, Reopen and Delete as the header's `actions`, and the `dialog` that one of them has opened. */
export function useGameActions(game) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const whenFocused = useWhenFocused();
  const names = useSelector(selectNames);
  const [asking, setAsking] = useState(null);
  if (!game) return {};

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
    body: strings.detail.deleteBody(teamName(names, game.opponentId), eventsOf(game).length),
    confirmLabel: strings.detail.delete,
    async onConfirm() {
      if (await dispatch(deleteGame(game.id))) whenFocused(navigation.goBack);
    },
  };
  const edit = () => navigation.navigate('GameForm', { gameId: game.id });
  return {
    actions: [
      { icon: 'pencil', label: strings.detail.edit, onPress: edit },
      isFinal(game) && {
        icon: 'restore',
        label: strings.detail.reopen,
        onPress: () => setAsking(reopening),
      },
      { icon: 'delete-outline', label: strings.detail.delete, onPress: () => setAsking(deleting) },
    ].filter(Boolean),
    dialog: asking && <ConfirmDialog {...asking} onClose={() => setAsking(null)} />,
  };
}
