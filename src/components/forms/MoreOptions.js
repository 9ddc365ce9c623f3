import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { strings } from '../../strings';
import { useColors } from '../../theme';
import { useDoubleTapGuard } from '../DoubleTapGuard';
import { Icon } from '../Icon';
import { ListRow } from '../surfaces';

/**
 * A form's optional fields, folded under one line that shows their values. `summary` has each of
 * those fields by name, with its value in words, which may be blank. Whoever edits a saved record
 * has come for these fields, so with `isEditing` they simply show.
 */
export function MoreOptions({ summary, isEditing, children }) {
  const colors = useColors();
  const guardDoubleTap = useDoubleTapGuard();
  const { errors } = useFormState();
  const [isOpen, setOpen] = useState(false);
  if (isEditing) return children;

  // An error must be seen, and its field must stay in view once it is corrected.
  if (!isOpen && Object.keys(summary).some((name) => errors[name])) setOpen(true);
  const values = Object.values(summary).filter(Boolean);
  const toggle = () => {
    Keyboard.dismiss();
    setOpen(!isOpen);
    guardDoubleTap();
  };
  return (
    <>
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
    </>
  );
}
