import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { formatDayAndTime, isolated, oldestFirst, teamName } from '../../lacrosse';
import { selectNames } from '../../redux';
import { strings } from '../../strings';
import { ActionButton } from '../buttons';
import { OptionsSheet } from '../overlays/OptionsSheet';

/** Leads to the games that are left out of the columns' minutes only for want of a clock time. */
export function UntimedGames({ columns }) {
  const navigation = useNavigation();
  const names = useSelector(selectNames);
  const [isOpen, setOpen] = useState(false);
  const games = oldestFirst(new Set(columns.flatMap(({ untimedGames }) => untimedGames)));
  if (games.length === 0) return null;
  const label = strings.totals.untimed(games.length);
  const optionFor = (game) => ({
    label: strings.common.versus(game.homeAway, isolated(teamName(names, game.opponentId))),
    note: formatDayAndTime(game.startedAt),
    onPress: () => navigation.navigate('GameDetail', { gameId: game.id }),
  });
  return (
    <>
      <ActionButton mode="text" icon="timer-outline" label={label} onPress={() => setOpen(true)} />
      {isOpen && (
        <OptionsSheet title={label} options={games.map(optionFor)} onClose={() => setOpen(false)} />
      )}
    </>
  );
}
