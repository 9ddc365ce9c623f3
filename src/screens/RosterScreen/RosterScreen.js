import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { SectionList, StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import {
  ActionButton,
  Caption,
  Column,
  Heading,
  Page,
  pickable,
  ConfirmDialog,
  RecordRow,
} from '../components';
import {
  retireRecord,
  saveRecord,
  selectGoalies,
  selectIsInAGame,
  selectOpponents,
  selectOwnTeams,
  selectRoster,
} from '../redux';
import { strings } from '../strings';
import { GAP, GUTTER } from '../theme';

function RosterRow({ record }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const [isAsking, setAsking] = useState(false);
  const isInAGame = useSelector((state) => selectIsInAGame(state, record.id));
  const team = useSelector(selectRoster).teams[record.teamId];
  const [kind, form] = record.kind ? ['teams', 'TeamForm'] : ['goalies', 'GoalieForm'];

  const restore = {
    icon: 'restore',
    label: strings.roster.restore,
    onPress: () => dispatch(saveRecord(kind, { archived: false }, record.id)),
  };
  const retire = {
    icon: 'delete-outline',
    label: strings.common.delete,
    onPress: () => setAsking(true),
  };
  const question = isInAGame
    ? {
        title: strings.roster.archiveTitle(record.name),
        body: strings.roster.archiveBody,
        confirmLabel: strings.roster.archive,
      }
    : {
        title: strings.roster.deleteTitle(record.name),
        body: strings.roster.deleteBody,
        confirmLabel: strings.common.delete,
        danger: true,
      };

  return (
    <RecordRow
      name={strings.common.withJersey(record.name, record.jersey)}
      note={[team?.name, record.gradYear && strings.roster.classOf(record.gradYear)]
        .filter(Boolean)
        .join(' · ')}
      onEdit={() => navigation.navigate(form, { id: record.id })}
      options={[record.archived && restore, !(record.archived && isInAGame) && retire].filter(
        Boolean,
      )}
    >
      {isAsking && (
        <ConfirmDialog
          {...question}
          onConfirm={() => dispatch(retireRecord(kind, record))}
          onClose={() => setAsking(false)}
        />
      )}
    </RecordRow>
  );
}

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
  const own = useSelector(selectOwnTeams);
  const goalies = useSelector(selectGoalies);
  const opponents = useSelector(selectOpponents);
  const archived = [...own, ...goalies, ...opponents].filter((record) => record.archived);
  const sections = [
    { key: 'own', data: pickable(own), onAdd: () => navigation.navigate('TeamForm') },
    { key: 'goalies', data: pickable(goalies), onAdd: () => navigation.navigate('GoalieForm') },
    {
      key: 'opponent',
      data: pickable(opponents),
      onAdd: () => navigation.navigate('TeamForm', { kind: 'opponent' }),
    },
    ...(archived.length > 0 ? [{ key: 'archived', data: archived }] : []),
  ];
  return (
    <Page isTab title={strings.tabs.Roster}>
      <SectionList
        sections={sections}
        renderSectionHeader={({ section }) => <SectionHeading section={section} />}
        renderItem={({ item }) => <RosterRow record={item} />}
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
