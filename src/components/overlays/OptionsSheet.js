import { FlatList, StyleSheet } from 'react-native';
import { GAP, GUTTER } from '../../theme';
import { Sheet } from './Sheet';
import { SheetOption } from './SheetOption';

/** A sheet of options, each SheetOption's props, that closes on a tap unless that option `staysOpen`. */
export function OptionsSheet({ title, options, onClose }) {
  const renderOption = ({ item: { onPress, staysOpen, ...option } }) => (
    <SheetOption
      {...option}
      onPress={() => {
        if (!staysOpen) onClose();
        onPress();
      }}
    />
  );
  const list = (
    <FlatList
      data={options}
      renderItem={renderOption}
      initialNumToRender={20}
      contentContainerStyle={styles.list}
    />
  );
  return <Sheet title={title} onClose={onClose} list={list} />;
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: GUTTER, paddingBottom: GUTTER, gap: GAP },
});
