import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { describeConflict } from '../lacrosse';
import { importBackup, namesakesShown } from '../redux';
import { strings } from '../strings';
import { GUTTER, useColors } from '../theme';
import { Icon } from './Icon';
import { Column } from './layout';
import { Sheet } from './overlays/Sheet';
import { SheetButtons } from './overlays/SheetButtons';
import { ListRow } from './surfaces';
import { Body, Caption, Strong } from './Typography';

function Copy({ copy: { heading, lines }, isChosen, onPress }) {
  const { link } = useColors();
  return (
    <ListRow
      role="radio"
      aria-checked={isChosen}
      aria-label={[heading, ...lines].join('. ')}
      title={heading}
      description={lines.join('\n')}
      descriptionNumberOfLines={0}
      left={<Icon name={isChosen ? 'radiobox-marked' : 'radiobox-blank'} color={link} />}
      isRunning={isChosen}
      onPress={onPress}
    />
  );
}

function Conflict({ conflict, names, takesFile, onChoose }) {
  const { title, note, file, device } = describeConflict(conflict, names);
  return (
    <Column role="radiogroup" aria-label={title} style={styles.conflict}>
      <Strong>{title}</Strong>
      {note && <Caption>{note}</Caption>}
      <Copy copy={file} isChosen={takesFile} onPress={() => onChoose(true)} />
      <Copy copy={device} isChosen={!takesFile} onPress={() => onChoose(false)} />
    </Column>
  );
}

/** A backup's counts, and a choice for each record whose two copies differ. */
export function ImportSheet({ records, names, counts, conflicts, merges, namesakes, onClose }) {
  const dispatch = useDispatch();
  const [choices, setChoices] = useState({});
  const confirm = async () => {
    onClose();
    if (await dispatch(importBackup(records, choices))) dispatch(namesakesShown(namesakes));
  };
  const mergeLines = merges.map(({ kind, fromId, intoId }) =>
    strings.backup.merge(kind, names[kind][fromId], names[kind][intoId]),
  );
  const summary = (
    <Column>
      <Body>{counts.map(strings.backup.countLine).join('\n')}</Body>
      <Caption>{strings.backup.confirmNote}</Caption>
      {records.eventsLeftOut > 0 && <Body>{strings.backup.leftOut(records.eventsLeftOut)}</Body>}
      {merges.length > 0 && <Body>{[strings.backup.merges, ...mergeLines].join('\n')}</Body>}
      {conflicts.length > 0 && <Body>{strings.backup.conflicts(conflicts.length)}</Body>}
    </Column>
  );
  const list = (
    <FlatList
      data={conflicts}
      renderItem={({ item }) => (
        <Conflict
          conflict={item}
          names={names}
          takesFile={choices[item.key] ?? item.takesFile}
          onChoose={(takesFile) => setChoices({ ...choices, [item.key]: takesFile })}
        />
      )}
      ListHeaderComponent={summary}
      initialNumToRender={4}
      contentContainerStyle={styles.list}
    />
  );
  const footer = (
    <SheetButtons
      quiet={{ label: strings.common.cancel, onPress: onClose }}
      confirm={{ label: strings.backup.confirm, onPress: confirm }}
    />
  );
  return <Sheet title={strings.backup.confirmTitle} {...{ list, footer, onClose }} />;
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: GUTTER, paddingBottom: GUTTER },
  conflict: { marginTop: GUTTER, gap: 4 },
});
