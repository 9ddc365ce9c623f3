import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { ActionButton, Caption, GameRow, Grow, Page, EmptyState, Row } from '../../components';
import { countFilters } from '../../lacrosse';
import { choosePreferences, selectFilteredGames, selectFilters, selectGames } from '../../redux';
import { strings } from '../../strings';
import { GAP, GUTTER } from '../../theme';
import { FilterSheet } from './FilterSheet';

export function HistoryScreen() {
  const dispatch = useDispatch();
  const [isFiltering, setFiltering] = useState(false);
  const filters = useSelector(selectFilters);
  const games = useSelector(selectFilteredGames);
  const total = useSelector(selectGames).length;
  const filtersOn = countFilters(filters);
  const setFilters = (lastFilters) => dispatch(choosePreferences({ lastFilters }));

  const empty = filtersOn ? (
    <EmptyState icon="filter-variant" title={strings.history.noMatch}>
      <ActionButton mode="contained" label={strings.history.clear} onPress={() => setFilters({})} />
    </EmptyState>
  ) : (
    <EmptyState icon="history" title={strings.history.emptyTitle} body={strings.history.empty} />
  );

  return (
    <Page isTab title={strings.tabs.History}>
      <Row wrap style={styles.bar}>
        <ActionButton
          mode={filtersOn ? 'contained' : 'contained-tonal'}
          icon="filter-variant"
          label={filtersOn ? strings.history.filtersOn(filtersOn) : strings.history.filters}
          onPress={() => setFiltering(true)}
        />
        <Grow />
        {filtersOn > 0 && games.length > 0 && (
          <ActionButton mode="text" label={strings.history.clear} onPress={() => setFilters({})} />
        )}
      </Row>
      <FlatList
        // A new key makes a new list, so that a change of filters scrolls back to the top.
        key={JSON.stringify(filters)}
        data={games}
        renderItem={({ item }) => (
          <GameRow testID="game-row" game={item} goalieId={filters.goalieId} />
        )}
        ListHeaderComponent={
          games.length > 0 && (
            <Caption>
              {filtersOn
                ? strings.history.someGames(games.length, total)
                : strings.history.games(total)}
            </Caption>
          )
        }
        ListEmptyComponent={empty}
        initialNumToRender={8}
        windowSize={5}
        contentContainerStyle={styles.list}
      />
      {isFiltering && (
        <FilterSheet
          filters={filters}
          matches={games.length}
          onChange={setFilters}
          onClose={() => setFiltering(false)}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: GUTTER, paddingVertical: GAP },
  list: { padding: GUTTER, paddingTop: 0, gap: GAP },
});
