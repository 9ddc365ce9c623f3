import { useMemo } from 'react';
import { SectionList, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { useSelector } from 'react-redux';
import {
  describeMoment,
  formatStatLine,
  goalieName,
  goaliesWhoPlayed,
  groupBy,
  isGoaliePlay,
  isPeriodLine,
  isPlay,
  periodLabel,
  playLabel,
  runningScores,
  shownTimelineOf,
  statsOf,
  stintFrom,
} from '../lacrosse';
import { selectNames } from '../redux';
import { strings } from '../strings';
import { GUTTER, RADIUS, TARGET, themedStyles, useColors } from '../theme';
import { IconAction } from './buttons';
import { Icon } from './Icon';
import { Grow, Row } from './layout';
import { PlayBadge } from './PlayBadge';
import { Body, Caption, Strong } from './Typography';

function PeriodHeading({ label, entries, onAdd }) {
  return (
    <Row testID="timeline-period" style={useStyles().period}>
      <Strong>{label}</Strong>
      <Grow />
      <Caption>{formatStatLine(statsOf(entries.filter(isPlay)))}</Caption>
      {onAdd && <IconAction icon="plus" label={strings.timeline.addTo(label)} onPress={onAdd} />}
    </Row>
  );
}

/** It is tall enough for a thumb where it can be tapped, and otherwise one short line. */
function Line({ badge, title, note, score, onPress, style, testID }) {
  const styles = useStyles();
  const colors = useColors();
  if (!onPress) {
    return (
      <Row testID={testID} style={styles.line}>
        {badge}
        <Caption style={styles.title}>{score ? `${title} · ${score}` : title}</Caption>
        <Caption numberOfLines={1} style={styles.note}>
          {note}
        </Caption>
      </Row>
    );
  }
  return (
    <TouchableRipple
      role="button"
      aria-label={[title, note, score].filter(Boolean).join(', ')}
      {...{ testID, onPress, style }}
    >
      <Row style={styles.item}>
        {badge}
        <Grow>
          <Body>{title}</Body>
          {note ? <Caption numberOfLines={1}>{note}</Caption> : null}
        </Grow>
        {score && <Strong>{score}</Strong>}
        <Icon name="chevron-right" size={22} color={colors.caption} />
      </Row>
    </TouchableRipple>
  );
}

function PlayLine({ game, entry: play, score, names, onPress }) {
  const namesGoalie = isGoaliePlay(play) && goaliesWhoPlayed(game).length > 1;
  const facts = [
    strings.placement.zones[play.placement],
    namesGoalie && goalieName(names, play.goalieId),
  ];
  return (
    <Line
      testID="timeline-play"
      badge={<PlayBadge type={play.type} isSmall={!onPress} />}
      title={playLabel(play.type)}
      note={facts.filter(Boolean).join(' · ')}
      {...{ score, onPress }}
    />
  );
}

/** A goalie line's `title`, and as its `note` when she went in, unless she started. */
export function describeGoalieLine(game, line, names) {
  const name = goalieName(names, line.goalieId);
  return line.id === game.timeline[0].id
    ? { title: strings.timeline.started(name) }
    : {
        title: strings.timeline.wentIn(name),
        note: describeMoment(game, stintFrom(game, line.id).start),
      };
}

function GoalieLine({ game, entry, names, onPress }) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Line
      testID="timeline-change"
      badge={
        <View style={onPress && styles.badge}>
          <Icon name="swap-horizontal" color={colors.link} />
        </View>
      }
      {...describeGoalieLine(game, entry, names)}
      onPress={onPress}
      style={styles.change}
    />
  );
}

/**
 * A game's plays and goalie lines under their periods. With `onPress`, which gets an entry's id, it
 * is for fixing, and has the newest entry first. Other props go to the SectionList.
 */
export function Timeline({ game, onPress, onAddTo, ...list }) {
  const styles = useStyles();
  const names = useSelector(selectNames);
  const isForFixing = Boolean(onPress);
  const scores = useMemo(() => runningScores(game), [game]);
  const sections = useMemo(() => {
    const entries = isForFixing ? shownTimelineOf(game).reverse() : shownTimelineOf(game);
    return [...groupBy(entries, ({ period }) => period)]
      .map(([period, all]) => ({
        period,
        key: String(period),
        data: all.filter((entry) => !isPeriodLine(entry)),
      }))
      .filter(({ data }) => isForFixing || data.length > 0);
  }, [game, isForFixing]);

  const renderEntry = ({ item: entry }) => {
    const EntryLine = isPlay(entry) ? PlayLine : GoalieLine;
    return (
      <EntryLine
        {...{ game, entry, names }}
        score={scores.get(entry.id)}
        onPress={onPress && (() => onPress(entry.id))}
      />
    );
  };
  return (
    <SectionList
      sections={sections}
      keyExtractor={(entry) => (isPlay(entry) ? entry.id : `/${entry.id}`)}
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
  title: { flexShrink: 1, color: colors.text },
  note: { flex: 1, textAlign: 'right' },
  item: { minHeight: TARGET, paddingVertical: 2, paddingLeft: 4, paddingRight: 13, gap: 12 },
  badge: { width: 34, alignItems: 'center' },
  change: { marginVertical: 2, borderRadius: RADIUS, backgroundColor: colors.hint.fill },
}));
