import { SectionList, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { ActionButton, Caption, Column, Heading, Page } from '../../components';
import { selectGoalies, selectOpponents, selectOwnTeams } from '../../redux';
import { strings } from '../../strings';
import { GAP, GUTTER } from '../../theme';
import { RosterRow } from './RosterRow';

function SectionHeading({ section: { key, data, onAdd } }) {
  return (
    <Column style={styles.heading}>
      <Heading>{strings.roster.sections[key]}</Heading>
      {data.length === 0 && <Caption>{strings.roster.empty[key]}</Caption>}
      {onAdd && <ActionButton icon="plus" label={strings.roster.add[key]} onPress={onAdd} />}
    </Column>
  );
}

export function RosterScreen({ navigation }) {
  const groups = [
    ['own', 'teams', useSelector(selectOwnTeams), ['TeamForm']],
    ['goalies', 'goalies', useSelector(selectGoalies), ['GoalieForm']],
    ['opponent', 'teams', useSelector(selectOpponents), ['TeamForm', { kind: 'opponent' }]],
  ].map(([group, kind, records, route]) => ({
    key: group,
    rows: records.map((record) => ({ group, kind, record, peers: records })),
    onAdd: () => navigation.navigate(...route),
  }));
  const isArchived = (row) => row.record.archived;
  const archived = groups.flatMap(({ rows }) => rows.filter(isArchived));
  const sections = [
    ...groups.map(({ rows, ...group }) => ({
      ...group,
      data: rows.filter((row) => !isArchived(row)),
    })),
    ...(archived.length > 0 ? [{ key: 'archived', data: archived }] : []),
  ];
  return (
    <Page isTab title={strings.tabs.Roster}>
      <SectionList
        sections={sections}
        keyExtractor={({ kind, record }) => `${kind}/${record.id}`}
        renderSectionHeader={({ section }) => <SectionHeading section={section} />}
        renderItem={({ item }) => <RosterRow {...item} />}
        stickySectionHeadersEnabled={false}
        initialNumToRender={24}
        contentContainerStyle={styles.list}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  list: { padding: GUTTER, paddingTop: 0, gap: GAP },
  heading: { marginTop: GUTTER },
});
