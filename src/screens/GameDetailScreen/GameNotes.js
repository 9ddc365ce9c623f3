import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { Body, Caption, TablePanel } from '../../components';
import { isolated, seasonLabel } from '../../lacrosse';
import { selectNames } from '../../redux';
import { strings } from '../../strings';
import { GAP } from '../../theme';

/** The game's location, season and notes, or nothing if it has none of them. */
export function GameNotes({ game }) {
  const season = seasonLabel(useSelector(selectNames), game.seasonId);
  const facts = [
    game.location && `${strings.common.location}: ${isolated(game.location)}`,
    season && `${strings.common.season}: ${isolated(season)}`,
  ].filter(Boolean);
  if (facts.length === 0 && !game.notes) return null;
  return (
    <TablePanel style={styles.notes}>
      {facts.length > 0 && <Caption>{facts.join('\n')}</Caption>}
      {game.notes && <Body>{game.notes}</Body>}
    </TablePanel>
  );
}

const styles = StyleSheet.create({ notes: { paddingVertical: 12, gap: GAP } });
