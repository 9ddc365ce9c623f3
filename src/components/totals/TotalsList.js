import { useNavigation } from '@react-navigation/native';
import { FlatList, StyleSheet } from 'react-native';
import { strings } from '../../strings';
import { GUTTER } from '../../theme';
import { EmptyState } from '../EmptyState';
import { Column } from '../layout';
import { ShotMap } from '../ShotMap';
import { StatTable } from '../StatTable';
import { totalsRows } from './totalsRows';
import { UntimedGames } from './UntimedGames';

/**
 * A page's `children`, then the table of `columns`, then a shot map for each of the columns in
 * `mapped`. With no columns it shows the `empty` title and body.
 */
export function TotalsList({ across, columns, mapped, empty, testID, children }) {
  const navigation = useNavigation();
  const onExplain = (entry, { goalieId, teamIds, stats: { savePct, shots } }) => {
    // With no team named, the Guide asks whose benchmark to show.
    const teamId = teamIds.length === 1 ? teamIds[0] : undefined;
    navigation.navigate('Guide', { entry, teamId, goalieId, savePct, shots });
  };
  const header = (
    <Column style={styles.header}>
      {children}
      <UntimedGames columns={columns} />
      {columns.length === 0 ? (
        <EmptyState icon="table" {...empty} />
      ) : (
        <StatTable
          title={strings.totals.table}
          rows={totalsRows(columns)}
          {...{ across, columns, onExplain }}
        />
      )}
    </Column>
  );
  return (
    <FlatList
      testID={testID}
      ListHeaderComponent={header}
      data={mapped.filter(({ events }) => events.some((event) => event.placement))}
      renderItem={({ item }) => <ShotMap goalieId={item.goalieId} events={item.events} />}
      // The table is taller than a phone, so no map is on the first screen.
      initialNumToRender={0}
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: 12 },
  list: { padding: GUTTER, paddingTop: 0, gap: 12 },
});
