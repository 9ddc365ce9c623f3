import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { Column, Page, SpanFields, TotalsList, useShareAction, useSpan } from '../components';
import {
  buildSeasonSummary,
  describeFilters,
  finalGames,
  goalieName,
  seasonTotals,
} from '../lacrosse';
import { selectGames, selectGoalies, selectNames, selectSeasons } from '../redux';
import { strings } from '../strings';
import { GAP } from '../theme';

/** What the user chose in Trends, and otherwise the active season if it has a finished game. */
function openingSpan(chosen, seasons, games) {
  const seasonId = seasons.find(({ active }) => active)?.id;
  const hasGames = seasonId && finalGames(games, { seasonId, teamId: chosen?.teamId }).length > 0;
  return { choice: hasGames ? seasonId : '', ...chosen };
}

/** The goalies side by side. The route may give the `span` chosen in Trends, and a first `goalieId`. */
export function SeasonTotalsScreen({ route: { params = {} } }) {
  const games = useSelector(selectGames);
  const goalies = useSelector(selectGoalies);
  const seasons = useSelector(selectSeasons);
  const names = useSelector(selectNames);
  const span = useSpan(() => openingSpan(params.span, seasons, games));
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

  const share = useShareAction({
    label: strings.totals.share,
    choiceLabel: strings.common.goalie,
    options: columns.map(({ key, title }) => ({ value: key, label: title })),
    messageFor: (id) =>
      buildSeasonSummary(
        columns.find(({ key }) => key === id),
        names,
        {
          // The message names her teams by itself.
          span: describeFilters({ ...span.filters, teamId: '' }, names).join(', '),
          gradYear: goalies.find((goalie) => goalie.id === id)?.gradYear,
        },
      ),
  });
  return (
    <Page title={strings.totals.title} actions={columns.length > 0 ? [share.action] : []}>
      <TotalsList
        testID="season-totals"
        across="goalies"
        columns={columns}
        mapped={columns}
        empty={{
          title: strings.trends.noGames,
          body: strings.trends.tryAnother(span.filters.teamId),
        }}
      >
        <Column style={styles.fields}>
          <SpanFields span={span} />
        </Column>
      </TotalsList>
      {share.sheet}
    </Page>
  );
}

const styles = StyleSheet.create({ fields: { paddingTop: GAP } });
