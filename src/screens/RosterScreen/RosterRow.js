import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { ConfirmDialog, RecordRow } from '../../components';
import { nameWithJersey } from '../../lacrosse';
import { retireRecord, saveRecord, selectMayBeInAGame, selectNames } from '../../redux';
import { strings } from '../../strings';
import { MergeDialogs } from './MergeDialogs';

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
  const [open, setOpen] = useState(null);
  const close = () => setOpen(null);
  const isInAGame = useSelector((state) => selectMayBeInAGame(state, kind, record.id));
  const team = useSelector(selectNames).teams[record.teamId];
  const name = nameWithJersey(record);
  const facts = [
    record.archived && strings.roster.kinds[group],
    team,
    record.gradYear && strings.roster.classOf(record.gradYear),
  ];
  const options = [
    kind === 'goalies' && {
      icon: 'table',
      label: strings.totals.title,
      onPress: () => navigation.navigate('SeasonTotals', { goalieId: record.id }),
    },
    record.archived && {
      icon: 'restore',
      label: strings.roster.restore,
      onPress: () => dispatch(saveRecord(kind, { archived: false }, record.id)),
    },
    peers.length > 1 && {
      icon: 'call-merge',
      label: strings.roster.mergeInto,
      onPress: () => setOpen('merge'),
    },
    !(record.archived && isInAGame) && {
      icon: 'delete-outline',
      label: strings.common.delete,
      onPress: () => setOpen('retire'),
    },
  ];

  return (
    <RecordRow
      name={name}
      note={facts.filter(Boolean).join(' · ')}
      onEdit={() => navigation.navigate(FORMS[kind], { id: record.id })}
      options={options.filter(Boolean)}
    >
      {open === 'retire' && (
        <ConfirmDialog
          {...retiring(name, isInAGame)}
          onConfirm={() => dispatch(retireRecord(kind, record.id))}
          onClose={close}
        />
      )}
      {open === 'merge' && <MergeDialogs {...{ kind, record, peers }} onClose={close} />}
    </RecordRow>
  );
}
