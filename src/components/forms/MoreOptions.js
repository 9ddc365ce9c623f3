import { useContext, useRef, useState } from 'react';
import { useFormState } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';
import { strings } from '../../strings';
import { GUTTER, useColors } from '../../theme';
import { useDoubleTapGuard } from '../DoubleTapGuard';
import { Icon } from '../Icon';
import { ListRow } from '../surfaces';
import { PageActions } from './FormPage';

/**
 * A form's optional fields, folded under one line that shows their values. `summary` has each of
 * those fields by name, with its value in words, which may be blank. Whoever edits a saved record
 * has come for these fields, so with `isEditing` they simply show.
 */
export function MoreOptions({ summary, isEditing, children }) {
  const colors = useColors();
  const guardDoubleTap = useDoubleTapGuard();
  const { errors } = useFormState();
  const { scrollTo } = useContext(PageActions);
  const isUnfolding = useRef(false);
  const [isOpen, setOpen] = useState(false);
  if (isEditing) return children;

  // An error must be seen, and its field must stay in view once it is corrected.
  if (!isOpen && Object.keys(summary).some((name) => errors[name])) setOpen(true);
  const values = Object.values(summary).filter(Boolean);
  const toggle = () => {
    Keyboard.dismiss();
    isUnfolding.current = !isOpen;
    setOpen(!isOpen);
    guardDoubleTap();
  };
  // On a small screen the fields would unfold out of sight.
  const bringIntoView = ({ nativeEvent }) => {
    if (isUnfolding.current) scrollTo(nativeEvent.layout.y - GUTTER);
    isUnfolding.current = false;
  };
  return (
    <View style={styles.fields} onLayout={bringIntoView}>
      <ListRow
        aria-label={`${strings.forms.moreOptions}: ${values.join(', ')}`}
        aria-expanded={isOpen}
        title={strings.forms.moreOptions}
        // While it is open, a line that grew with the typing would push the fields down.
        description={!isOpen && values.join(' · ')}
        descriptionNumberOfLines={3}
        right={<Icon name={isOpen ? 'chevron-up' : 'chevron-down'} color={colors.link} />}
        onPress={toggle}
      />
      {isOpen && children}
    </View>
  );
}

const styles = StyleSheet.create({ fields: { gap: GUTTER } });
