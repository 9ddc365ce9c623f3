import { StyleSheet, View } from 'react-native';
import { Body, Caption, Heading, Strong } from '../../components';
import { formatSigned, statsOf } from '../../lacrosse';
import { strings } from '../../strings';
import { page } from './prose/page';

const AFFECTED_STATS = ['saves', 'goalsAgainst', 'shots', 'ggs'];

/** What some taps do to the stats, worked out by the code that scores a real game. */
export function describeEffect(taps, { withZeros } = {}) {
  const stats = statsOf(taps.map((type) => ({ type })));
  const changes = AFFECTED_STATS.filter((stat) => withZeros || stats[stat] !== 0).map(
    (stat) => `${strings.stats[stat]}\u00A0${formatSigned(stats[stat])}`,
  );
  if (stats.counts.team_goal > 0)
    changes.push(`${page.teamScore}\u00A0${formatSigned(stats.counts.team_goal)}`);
  return changes.join(' · ') || page.noEffect;
}

export function Subheading(props) {
  return <Heading aria-level={3} style={styles.subheading} {...props} />;
}

/** Paragraphs given as [bold opening, the rest]. */
export function Points({ points }) {
  return points.map(([opening, rest]) => (
    <Body key={opening}>
      <Strong>{opening}</Strong> {rest}
    </Body>
  ));
}

export function Labelled({ label, children }) {
  return (
    <View>
      <Caption>{label}</Caption>
      <Body>{children}</Body>
    </View>
  );
}

const styles = StyleSheet.create({ subheading: { fontSize: 17 } });
