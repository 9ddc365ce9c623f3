import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { ConfirmDialog, OptionsSheet, recordOptions } from '../../components';
import { nameWithJersey, usesRecord } from '../../lacrosse';
import { mergeRecords, selectGames } from '../../redux';
import { strings } from '../../strings';

/** Asks which of its `peers` a record goes into, and then whether to go ahead. */
export function MergeDialogs({ kind, record, peers, onClose }) {
  const dispatch = useDispatch();
  const games = useSelector(selectGames);
  const [into, setInto] = useState(null);
  const name = nameWithJersey(record);
  // Two records with one name differ to the eye only in how many games they have.
  const gamesOf = (id) => games.filter((game) => usesRecord(game, kind, id)).length;

  if (into) {
    return (
      <ConfirmDialog
        danger
        title={strings.roster.mergeTitle(name, into.label)}
        body={strings.roster.mergeBody(gamesOf(record.id), into.label)}
        confirmLabel={strings.roster.merge}
        onConfirm={() => dispatch(mergeRecords(kind, record.id, into.value))}
        onClose={onClose}
      />
    );
  }
  const options = recordOptions(peers.filter(({ id }) => id !== record.id)).map((option) => ({
    label: option.label,
    note: strings.history.games(gamesOf(option.value)),
    staysOpen: true,
    onPress: () => setInto(option),
  }));
  return <OptionsSheet title={strings.roster.mergeWhich(name)} {...{ options, onClose }} />;
}
