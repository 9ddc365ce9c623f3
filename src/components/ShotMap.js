import { Text, View } from 'react-native';
import { useSelector } from 'react-redux';
import { formatPercent, shotMapOf, sideFor, SIDES } from '../lacrosse';
import { selectGoalieName, selectRecord } from '../redux';
import { strings } from '../strings';
import { BOLD, REGULAR, themedStyles, useColors } from '../theme';
import { CageGrid } from './CageGrid';
import { Row } from './layout';
import { Panel } from './surfaces';
import { Body, Caption, Heading } from './Typography';

const areaInWords = ({ height, side }, hand) =>
  strings.placement.areaInWords(height, side && sideFor(side, hand));

function Zone({ zone: { placement, goalsAgainst, saves, savePct }, mostGoals, hand }) {
  const styles = useStyles();
  const shades = useColors().shotShades;
  const { fill, ink } = shades[Math.ceil(((shades.length - 1) * goalsAgainst) / mostGoals)];
  const [height, side] = placement.split('_');
  const lines = [
    strings.stats.goals(goalsAgainst),
    strings.stats.savesCounted(saves),
    ...(savePct === null ? [] : [formatPercent(savePct)]),
  ];
  return (
    <View
      accessible
      role="img"
      aria-label={`${areaInWords({ height, side }, hand)}: ${lines.join(', ')}`}
      style={[styles.zone, { backgroundColor: fill }]}
    >
      <Text style={[styles.goals, { color: ink }]}>{lines[0]}</Text>
      <Text style={[styles.saves, { color: ink }]}>{lines.slice(1).join('\n')}</Text>
    </View>
  );
}

/** Where the shots among one goalie's `events` went. Nothing, unless one was placed. */
export function ShotMap({ goalieId, events }) {
  const styles = useStyles();
  const name = useSelector((state) => selectGoalieName(state, goalieId));
  const hand = useSelector((state) => selectRecord(state, 'goalies', goalieId)?.hand);
  const map = shotMapOf(events);
  if (!map) return null;
  const { zones, placed, shots, finding } = map;
  // One goal is never the darkest shade.
  const mostGoals = Math.max(3, ...zones.map((zone) => zone.goalsAgainst));
  const renderZone = (placement) => (
    <Zone zone={zones.find((zone) => zone.placement === placement)} {...{ mostGoals, hand }} />
  );
  return (
    <Panel testID="shot-map">
      <Heading>{strings.placement.mapTitle(name)}</Heading>
      {finding && (
        <Body>
          {strings.placement.finding(
            finding.goals,
            finding.placedGoals,
            areaInWords(finding, hand),
          )}
        </Body>
      )}
      <CageGrid renderZone={renderZone} />
      <Row>
        {SIDES.map((side) => (
          <Caption key={side} style={[styles.side, styles.centered]}>
            {strings.placement.sides[sideFor(side, hand)]}
          </Caption>
        ))}
      </Row>
      <Caption>{strings.placement.placedCount(placed, shots)}</Caption>
    </Panel>
  );
}

const useStyles = themedStyles((colors) => ({
  zone: {
    flex: 1,
    minHeight: 76,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.fieldBorder,
  },
  goals: { ...BOLD, fontSize: 16, textAlign: 'center' },
  saves: { ...REGULAR, fontSize: 14, textAlign: 'center' },
  side: { flex: 1 },
  centered: { textAlign: 'center' },
}));
