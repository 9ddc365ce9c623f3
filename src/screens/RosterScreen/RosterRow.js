import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';
import { RecordRow } from '../../components';
import { nameWithJersey } from '../../lacrosse';
import { retireRecord, saveRecord, selectMayBeInAGame, selectNames } from '../../redux';
import { strings } from '../../strings';

const FORMS = { teams: 'TeamForm', goalies: 'GoalieForm' };

function retiring(name, isInAGame) {
  if (isInAGame) {
    return {
      title: strings.roster.archiveTitle(name),
      body: strings.roster.archiveBody,
      confirmLabel: strings.roster.archive,
    };
  }
  return {
    danger: true,
    title: strings.roster.deleteTitle(name),
    body: strings.roster.deleteBody,
    confirmLabel: strings.common.delete,
  };
}

/** A team or goalie. `peers` are the records of its `group`, which it can be merged into. */
export function RosterRow({ group, kind, record, peers }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const isInAGame = useSelector((state) => selectMayBeInAGame(state, kind, record.id));
  const team = useSelector(selectNames).teams[record.teamId];
  const name = nameWithJersey(record);
  const facts = [
    record.archived && strings.roster.kinds[group],
    team,
    record.gradYear && strings.roster.classOf(record.gradYear),
  ];
  const action = record.archived && {
    icon: 'restore',
    label: strings.roster.restore,
    onPress: () => dispatch(saveRecord(kind, { archived: false }, record.id)),
  };
  const deletion = !(record.archived && isInAGame) && {
    ...retiring(name, isInAGame),
    onConfirm: () => dispatch(retireRecord(kind, record.id)),
  };
  const onEdit = () => navigation.navigate(FORMS[kind], { id: record.id });
  const onPress =
    kind === 'goalies' ? () => navigation.navigate('Goalie', { goalieId: record.id }) : onEdit;

  return <RecordRow {...{ kind, record, peers, name, facts, action, deletion, onEdit, onPress }} />;
}
