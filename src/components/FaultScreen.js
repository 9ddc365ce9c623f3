import { SafeAreaView } from 'react-native-safe-area-context';
import { GUTTER, themedStyles } from '../theme';
import { Prompt } from './Prompt';

/** A whole screen that says what went wrong. It needs neither Redux nor a navigator. */
export function FaultScreen(prompt) {
  return (
    <SafeAreaView style={useStyles().screen}>
      <Prompt icon="alert-circle-outline" isProblem {...prompt} />
    </SafeAreaView>
  );
}

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, justifyContent: 'center', padding: GUTTER, backgroundColor: colors.page },
}));
