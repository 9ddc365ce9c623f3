import { useMemo } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import {
  EmptyState,
  MessageButton,
  Column,
  Page,
  ShotMap,
  SpanFields,
  StatTable,
  useSpan,
} from '../../components';
import { buildSeasonSummary, describeFilters, goalieName, seasonTotals } from '../../lacrosse';
import { selectGames, selectNames } from '../../redux';
import { strings } from '../../strings';
import { GAP, GUTTER } from '../../theme';
import { seasonRows } from './seasonRows';

/** The goalies side by side over `span`, a `useSpan`'s choice, with `goalieId` first. */
export function SeasonTotalsScreen({ navigation, route: { params = {} } }) {
  const games = useSelector(selectGames);
  const names = useSelector(selectNames);
  const span = useSpan(params.span);
  const totals = useMemo(() => seasonTotals(games, span.filters), [games, span.filters]);
  const isFirst = ({ goalieId }) => Number(goalieId === params.goalieId);
  const columns = totals
    .map((line) => ({
      ...line,
      key: line.goalieId,
      title: goalieName(names, line.goalieId),
      testID: 'season-line',
    }))
    .sort((a, b) => isFirst(b) - isFirst(a));

  const explain = (entry, { goalieId, teamId, stats }) =>
    navigation.navigate('Guide', { entry, teamId, goalieId, savePct: stats.savePct });
  const messageFor = (id) =>
    buildSeasonSummary(
      columns.find(({ goalieId }) => goalieId === id),
      names,
      describeFilters(span.filters, names).join(', '),
    );
  const header = (
    <Column style={styles.header}>
      <SpanFields span={span} />
      {columns.length === 0 ? (
        <EmptyState
          icon="table"
          title={strings.trends.noGames}
          body={strings.trends.tryAnother(span.filters.teamId)}
        />
      ) : (
        <>
          <StatTable
            title={strings.detail.totals}
            rows={seasonRows(columns)}
            columns={columns}
            onExplain={explain}
          />
          <MessageButton
            label={strings.totals.share}
            options={columns.map(({ goalieId, title }) => ({ value: goalieId, label: title }))}
            messageFor={messageFor}
          />
        </>
      )}
    </Column>
  );
  return (
    <Page title={strings.totals.title}>
      <FlatList
        testID="season-totals"
        ListHeaderComponent={header}
        data={columns.filter(({ events }) => events.some((event) => event.placement))}
        renderItem={({ item }) => <ShotMap goalieId={item.goalieId} events={item.events} />}
        // The maps start two screens down.
        initialNumToRender={0}
        contentContainerStyle={styles.list}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  header: { gap: GUTTER },
  list: { padding: GUTTER, paddingTop: GAP, gap: GUTTER },
});
