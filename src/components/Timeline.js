import { memo, useMemo } from 'react';
import { SectionList, View } from 'react-native';
import { List } from 'react-native-paper';
import { useSelector } from 'react-redux';
import {
  formatClock,
  formatStatLine,
  formatTime,
  isGoalieChange,
  isGoaliePlay,
  isInProgress,
  OVERTIME,
  periodLabel,
  periodReached,
  periodsOf,
  playLabel,
  statsOf,
  timelineOf,
} from '../lacrosse';
import { selectGoalieName } from '../redux';
import { strings } from '../strings';
import { GUTTER, RADIUS, TARGET, themedStyles, useColors } from '../theme';
import { IconAction } from './buttons';
import { Icon } from './Icon';
import { Grow, Row } from './layout';
import { PlayBadge } from './PlayBadge';
import { Caption, Strong } from './Typography';

function PeriodHeading({ label, entries, onAdd }) {
  return (
    <Row testID="timeline-period" style={useStyles().period}>
      <Strong>{label}</Strong>
      <Grow />
      <Caption>
        {formatStatLine(statsOf(entries.filter((entry) => !isGoalieChange(entry))))}
      </Caption>
      {onAdd && <IconAction icon="plus" label={strings.timeline.addTo(label)} onPress={onAdd} />}
    </Row>
  );
}

/** Tall enough for a thumb where it can be tapped, and otherwise one short line. */
function Line({ badge, title, note, onPress, style, testID }) {
  const styles = useStyles();
  const colors = useColors();
  if (!onPress) {
    return (
      <Row testID={testID} style={styles.line}>
        {badge}
        <Caption style={styles.title}>{title}</Caption>
        <Caption numberOfLines={1} style={styles.note}>
          {note}
        </Caption>
      </Row>
    );
  }
  return (
    <List.Item
      role="button"
      {...{ testID, title, onPress }}
      description={note}
      left={() => badge}
      right={() => <Icon name="pencil" size={20} color={colors.caption} />}
      containerStyle={styles.itemRow}
      style={[styles.item, style]}
    />
  );
}

const PlayLine = memo(function PlayLine({ play, onPress }) {
  const goalie = useSelector((state) => selectGoalieName(state, play.goalieId));
  const facts = [
    strings.placement.zones[play.placement],
    isGoaliePlay(play) && goalie,
    formatTime(play.createdAt),
  ];
  return (
    <Line
      testID="timeline-play"
      badge={<PlayBadge type={play.type} isSmall={!onPress} />}
      title={playLabel(play.type)}
      note={facts.filter(Boolean).join(' · ')}
      onPress={onPress && (() => onPress(play))}
    />
  );
});

function ChangeLine({ change: { goalieId, clock, period }, isStart, onPress }) {
  const styles = useStyles();
  const colors = useColors();
  const goalie = useSelector((state) => selectGoalieName(state, goalieId));
  const describeClock = period === OVERTIME ? strings.timeline.played : strings.timeline.left;
  return (
    <Line
      testID="timeline-change"
      badge={
        <View style={onPress && styles.badge}>
          <Icon name="account-switch" color={colors.link} />
        </View>
      }
      title={strings.timeline.change(goalie, isStart)}
      note={clock === undefined ? undefined : describeClock(formatClock(clock))}
      onPress={onPress}
      style={styles.change}
    />
  );
}

/**
 * A game's plays and goalie changes under their periods. `onPressChange` gets a change's number.
 * Other props go to the SectionList.
 */
export function Timeline({ game, newestFirst, onPressPlay, onPressChange, onAddTo, ...list }) {
  const styles = useStyles();
  const sections = useMemo(() => {
    const inOrder = (items) => (newestFirst ? [...items].reverse() : items);
    const entries = inOrder(timelineOf(game));
    return inOrder(periodsOf(game))
      .map((period) => ({ period, data: entries.filter((entry) => entry.period === period) }))
      .filter(({ period, data }) => (onAddTo ? period <= periodReached(game) : data.length > 0))
      .map((section) => ({ ...section, key: String(section.period) }));
  }, [game, newestFirst, onAddTo]);

  const renderEntry = ({ item }) => {
    if (!isGoalieChange(item)) return <PlayLine play={item} onPress={onPressPlay} />;
    const number = game.goalieChanges.indexOf(item);
    // Once the game is over, the starter's line has nothing to edit.
    const onPress = number > 0 || isInProgress(game) ? () => onPressChange(number) : undefined;
    return <ChangeLine change={item} isStart={number === 0} onPress={onPress} />;
  };
  return (
    <SectionList
      sections={sections}
      keyExtractor={(entry) => entry.id ?? `/${game.goalieChanges.indexOf(entry)}`}
      renderSectionHeader={({ section: { period, data } }) => (
        <PeriodHeading
          label={periodLabel(period, game)}
          entries={data}
          onAdd={onAddTo && (() => onAddTo(period))}
        />
      )}
      renderItem={renderEntry}
      stickySectionHeadersEnabled={false}
      initialNumToRender={16}
      ListEmptyComponent={<Caption>{strings.live.noPlays}</Caption>}
      contentContainerStyle={styles.list}
      {...list}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  list: { paddingHorizontal: GUTTER, paddingBottom: GUTTER },
  period: {
    minHeight: 40,
    marginBottom: 4,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  line: { minHeight: 28 },
  title: { color: colors.text },
  note: { flex: 1, textAlign: 'right' },
  item: { minHeight: TARGET, justifyContent: 'center', paddingVertical: 4, paddingRight: 14 },
  itemRow: { alignItems: 'center', marginVertical: 0 },
  badge: { width: 34, alignItems: 'center' },
  change: { marginVertical: 2, borderRadius: RADIUS, backgroundColor: colors.hint.fill },
}));
