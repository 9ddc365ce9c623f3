import { View } from 'react-native';
import { TextInput } from 'react-native-paper';
import { FieldNote } from './FieldNote';

export function TextField({ label, error, warning, hint, onChange, inputRef, ...input }) {
  return (
    <View>
      <TextInput
        ref={inputRef}
        mode="outlined"
        label={label}
        accessibilityLabel={label}
        aria-invalid={Boolean(error)}
        error={Boolean(error)}
        onChangeText={onChange}
        autoCorrect={false}
        {...input}
      />
      <FieldNote {...{ label, error, warning, hint }} />
    </View>
  );
}
