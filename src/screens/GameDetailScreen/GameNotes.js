import { useSelector } from 'react-redux';
import { Body, Caption, Panel } from '../../components';
import { isolated, seasonLabel } from '../../lacrosse';
import { selectNames } from '../../redux';
import { strings } from '../../strings';

/** The game's location, season and notes, or nothing if it has none of them. */
export function GameNotes({ game }) {
  const season = seasonLabel(useSelector(selectNames), game.seasonId);
  const facts = [
    game.location && `${strings.common.location}: ${isolated(game.location)}`,
    season && `${strings.common.season}: ${isolated(season)}`,
  ].filter(Boolean);
  if (facts.length === 0 && !game.notes) return null;
  return (
    <Panel>
      {facts.length > 0 && <Caption>{facts.join('\n')}</Caption>}
      {game.notes && <Body>{game.notes}</Body>}
    </Panel>
  );
}
