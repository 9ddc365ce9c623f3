import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { eventsOf, formatDayAndTime, formatScore, lastChangeOf, teamName } from '../lacrosse';
import { importBackup } from '../redux';
import { strings } from '../strings';
import { GUTTER, useColors } from '../theme';

import { Icon } from './Icon';
import { Column } from './layout';
import { Sheet } from './overlays/Sheet';
import { SheetButtons } from './overlays/SheetButtons';
import { ListRow } from './surfaces';
import { Body, Caption, Strong } from './Typography';

function Copy({ whose, game, isChosen, onPress }) {
  const { link } = useColors();
  const title = `${whose}: ${formatScore(game)}, ${strings.common.statuses[game.status]}`;
  const changed = formatDayAndTime(lastChangeOf(game));
  const description = strings.backup.copyDetails(eventsOf(game).length, changed);
  return (
    <ListRow
      role="radio"
      aria-checked={isChosen}
      aria-label={`${title}. ${description}`}
      {...{ title, description, onPress }}
      left={<Icon name={isChosen ? 'radiobox-marked' : 'radiobox-blank'} color={link} />}
      isRunning={isChosen}
    />
  );
}

function Conflict({ conflict: { fromFile, onDevice }, names, takesFile, onChoose }) {
  const versus = strings.common.versus(onDevice.homeAway, teamName(names, onDevice.opponentId));
  const title = `${versus}, ${formatDayAndTime(onDevice.startedAt)}`;
  return (
    <Column role="radiogroup" aria-label={title} style={styles.conflict}>
      <Strong>{title}</Strong>
      <Copy
        whose={strings.backup.fileCopy}
        game={fromFile}
        isChosen={takesFile}
        onPress={() => onChoose(true)}
      />
      <Copy
        whose={strings.backup.deviceCopy}
        game={onDevice}
        isChosen={!takesFile}
        onPress={() => onChoose(false)}
      />
    </Column>
  );
}

/** A backup's counts, and a choice for each game whose two copies differ. */
export function ImportSheet({ records, names, counts, conflicts, onClose }) {
  const dispatch = useDispatch();
  const [choices, setChoices] = useState({});
  const confirm = () => {
    onClose();
    dispatch(importBackup(records, choices));
  };
  const summary = (
    <Column>
      <Body>{counts.map(strings.backup.countLine).join('\n')}</Body>
      <Caption>{strings.backup.confirmNote}</Caption>
      {records.eventsLeftOut > 0 && <Body>{strings.backup.leftOut(records.eventsLeftOut)}</Body>}
      {conflicts.length > 0 && <Body>{strings.backup.conflicts(conflicts.length)}</Body>}
    </Column>
  );
  const list = (
    <FlatList
      data={conflicts}
      keyExtractor={({ fromFile }) => fromFile.id}
      renderItem={({ item }) => (
        <Conflict
          conflict={item}
          names={names}
          takesFile={choices[item.fromFile.id] ?? item.takesFile}
          onChoose={(takesFile) => setChoices({ ...choices, [item.fromFile.id]: takesFile })}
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
