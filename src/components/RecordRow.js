import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { strings } from '../strings';
import { GUTTER } from '../theme';
import { IconAction } from './buttons';
import { Panel, Touchable } from './layout';
import { OptionsSheet } from './overlays/OptionsSheet';
import { Caption, Strong } from './Typography';

/** A team, goalie or season in a list. Tapping it edits it; the overflow menu holds the rest. */
export function RecordRow({ name, note, onEdit, options, children }) {
  const [isMenuOpen, setMenuOpen] = useState(false);
  return (
    <Panel style={styles.row}>
      <Touchable onPress={onEdit} style={styles.text}>
        <Strong>{name}</Strong>
        {note ? <Caption>{note}</Caption> : null}
      </Touchable>
      {children}
      <IconAction
        icon="dots-vertical"
        label={strings.common.moreFor(name)}
        onPress={() => setMenuOpen(true)}
      />
      {isMenuOpen && (
        <OptionsSheet
          title={name}
          options={[{ icon: 'pencil', label: strings.common.edit, onPress: onEdit }, ...options]}
          onClose={() => setMenuOpen(false)}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', padding: 0, gap: 0 },
  text: {
    flex: 1,
    minHeight: 56,
    justifyContent: 'center',
    paddingLeft: GUTTER,
    paddingVertical: 8,
  },
});
