import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { usesRecord } from '../lacrosse';
import { mergeRecords, selectGames } from '../redux';
import { strings } from '../strings';
import { recordOptions } from './forms/options';
import { ConfirmDialog } from './overlays/ConfirmDialog';
import { OptionsSheet } from './overlays/OptionsSheet';
import { Strong } from './Typography';

/** Asks which of its `peers` a team, goalie or season goes into, and then whether to go ahead. */
export function MergeDialogs({ kind, record, peers, onClose }) {
  const dispatch = useDispatch();
  const games = useSelector(selectGames);
  const [into, setInto] = useState(null);
  // Two records with one name differ to the eye only in how many games they have.
  const [from, ...others] = recordOptions([
    record,
    ...peers.filter(({ id }) => id !== record.id),
  ]).map(({ value: id, label }) => ({
    id,
    label,
    games: games.filter((game) => usesRecord(game, kind, id)),
  }));

  if (into) {
    const shared = from.games.filter((game) => usesRecord(game, kind, into.id)).length;
    return (
      <ConfirmDialog
        danger
        title={strings.roster.mergeTitle(from.label, into.label)}
        body={strings.roster.mergeBody(from.games.length, into.label, into.games.length)}
        confirmLabel={strings.roster.merge}
        onConfirm={() => dispatch(mergeRecords(kind, from.id, into.id))}
        onClose={onClose}
      >
        {shared > 0 && <Strong>{strings.roster.sharedGames(shared)}</Strong>}
      </ConfirmDialog>
    );
  }
  const options = others.map((other) => ({
    label: other.label,
    note: strings.roster.games(other.games.length),
    staysOpen: true,
    onPress: () => setInto(other),
  }));
  const title = strings.roster.mergeWhich(from.label, from.games.length);
  return <OptionsSheet {...{ title, options, onClose }} />;
}
