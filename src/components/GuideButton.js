import { useNavigation } from '@react-navigation/native';
import { strings } from '../strings';
import { ActionButton } from './buttons';

export function GuideButton() {
  const navigation = useNavigation();
  return (
    <ActionButton
      icon="help-circle-outline"
      label={strings.common.guide}
      onPress={() => navigation.navigate('Guide')}
    />
  );
}
