import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import {
  ConfirmDialog,
  ScoreAndTimesSheet,
  useShareAction,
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

function useShareSummary(game, names) {
  const played = game ? goaliesWhoPlayed(game) : [];
  const goalies = played.map((id) => ({ value: id, label: goalieName(names, id) }));
  return useShareAction({
    label: strings.detail.shareSummary,
    choiceLabel: strings.common.goalie,
    options: withBlank(strings.summary.everyone, goalies.length > 1 ? goalies : []),
    messageFor: (goalieId) => buildSummary(game, names, goalieId),
  });
}

/** The header's `actions` and `menu`, and the `overlays` that they have opened. */
export function useGameActions(game) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const whenFocused = useWhenFocused();
  const names = useSelector(selectNames);
  const [asking, setAsking] = useState(null);
  const [isCheckingScore, setCheckingScore] = useState(false);
  const share = useShareSummary(game, names);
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
  const openScoreAndTimes = () => setCheckingScore(true);
  const options = [
    { icon: 'pencil', label: strings.detail.edit, onPress: edit },
    isFinal(game) && {
      icon: 'scoreboard-outline',
      label: strings.scoreboard.title,
      onPress: openScoreAndTimes,
    },
    isFinal(game) && {
      icon: 'restore',
      label: strings.detail.reopen,
      onPress: () => setAsking(reopening),
    },
    { icon: 'delete-outline', label: strings.detail.delete, onPress: () => setAsking(deleting) },
  ];
  return {
    actions: isFinal(game) ? [share.action] : [],
    menu: {
      label: strings.common.moreFor(strings.detail.thisGame),
      options: options.filter(Boolean),
    },
    openScoreAndTimes,
    overlays: (
      <>
        {share.sheet}
        {isCheckingScore && (
          <ScoreAndTimesSheet gameId={game.id} onClose={() => setCheckingScore(false)} />
        )}
        {asking && <ConfirmDialog {...asking} onClose={() => setAsking(null)} />}
      </>
    ),
  };
}
