import { View } from 'react-native';
import { TextInput } from 'react-native-paper';
import { FieldError } from './FieldError';

export function TextField({ label, error, onChange, ...input }) {
  return (
    <View>
      <TextInput
        mode="outlined"
        label={label}
        accessibilityLabel={label}
        aria-invalid={Boolean(error)}
        error={Boolean(error)}
        onChangeText={onChange}
        autoCorrect={false}
        {...input}
      />
      <FieldError message={error} />
    </View>
  );
}
