import { useState } from 'react';
import { View } from 'react-native';
import { strings } from '../../strings';
import { OptionsSheet } from '../overlays/OptionsSheet';
import { FieldBox, FieldButton } from './FieldBox';

/** One of many `options`, each `{ value, label }`, chosen from a sheet. */
export function PickerField({ label, options, value = '', onChange, error }) {
  const [isOpen, setOpen] = useState(false);
  const text = options.find((option) => option.value === value)?.label ?? strings.common.none;
  return (
    <View>
      <FieldBox label={label} error={error}>
        <FieldButton label={label} text={text} icon="menu-down" onPress={() => setOpen(true)} />
      </FieldBox>
      {isOpen && (
        <OptionsSheet
          title={label}
          options={options.map((option) => ({
            label: option.label,
            isChosen: option.value === value,
            onPress: () => option.value === value || onChange(option.value),
          }))}
          onClose={() => setOpen(false)}
        />
      )}
    </View>
  );
}
