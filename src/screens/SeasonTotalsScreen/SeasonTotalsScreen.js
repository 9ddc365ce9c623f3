import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import {
  EmptyState,
  MessageButton,
  ScrollPage,
  ShotMap,
  SpanFields,
  StatTable,
  useSpan,
} from '../../components';
import { buildSeasonSummary, describeFilters, goalieName, seasonTotals } from '../../lacrosse';
import { selectGames, selectNames } from '../../redux';
import { strings } from '../../strings';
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
  return (
    <ScrollPage title={strings.totals.title}>
      <SpanFields span={span} />
      {columns.length === 0 ? (
        <EmptyState icon="table" title={strings.trends.noGames} body={strings.trends.tryAnother} />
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
      {columns.map(
        ({ goalieId, shotMap }) =>
          shotMap && <ShotMap key={goalieId} goalieId={goalieId} map={shotMap} />,
      )}
    </ScrollPage>
  );
}
