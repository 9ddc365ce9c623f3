import { memo, useMemo } from 'react';
import { SectionList, View } from 'react-native';
import { useSelector } from 'react-redux';
import {
  eventsByPeriod,
  formatStatLine,
  formatTime,
  periodLabel,
  playLabel,
  statsOf,
} from '../lacrosse';
import { selectGoalieName } from '../redux';
import { strings } from '../strings';
import { GUTTER, themedStyles, useColors } from '../theme';
import { Icon } from './Icon';
import { Grow, Row, Touchable } from './layout';
import { PlayBadge } from './PlayBadge';
import { Body, Caption, Strong } from './Typography';

function PeriodHeading({ period, events }) {
  return (
    <Row testID="timeline-period" style={useStyles().period}>
      <Strong>{periodLabel(period)}</Strong>
      <Caption>{formatStatLine(statsOf(events))}</Caption>
    </Row>
  );
}

const PlayLine = memo(function PlayLine({ event, onPress }) {
  const styles = useStyles();
  const colors = useColors();
  const goalie = useSelector((state) => selectGoalieName(state, event.goalieId));
  const Line = onPress ? Touchable : View;
  return (
    <Line
      testID="timeline-play"
      style={styles.play}
      {...(onPress && { onPress: () => onPress(event) })}
    >
      <PlayBadge type={event.type} />
      <Grow>
        <Body>{playLabel(event.type)}</Body>
        <Caption numberOfLines={1}>{`${formatTime(event.createdAt)} · ${goalie}`}</Caption>
      </Grow>
      {onPress && <Icon name="pencil" size={20} color={colors.caption} />}
    </Line>
  );
});

/** A game's plays under their periods. Other props go to the SectionList. */
export function Timeline({ events, newestFirst, onPressPlay, ...list }) {
  const styles = useStyles();
  const sections = useMemo(() => {
    const groups = eventsByPeriod(newestFirst ? [...events].reverse() : events);
    return (newestFirst ? groups.reverse() : groups).map((group) => ({
      key: String(group.period),
      period: group.period,
      data: group.events,
    }));
  }, [events, newestFirst]);
  return (
    <SectionList
      sections={sections}
      renderSectionHeader={({ section }) => (
        <PeriodHeading period={section.period} events={section.data} />
      )}
      renderItem={({ item }) => <PlayLine event={item} onPress={onPressPlay} />}
      stickySectionHeadersEnabled={false}
      initialNumToRender={20}
      ListEmptyComponent={<Caption>{strings.live.noPlays}</Caption>}
      contentContainerStyle={styles.list}
      {...list}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  list: { paddingHorizontal: GUTTER, paddingBottom: GUTTER },
  period: {
    justifyContent: 'space-between',
    marginTop: 12,
    paddingBottom: 6,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  play: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: 52, paddingVertical: 4 },
}));
