import { SafeAreaView } from 'react-native-safe-area-context';
import { GUTTER, themedStyles } from '../theme';
import { EmptyState } from './EmptyState';

/** A whole screen that says what went wrong. It needs neither Redux nor a navigator. */
export function FaultScreen(prompt) {
  return (
    <SafeAreaView style={useStyles().screen}>
      <EmptyState icon="alert-circle-outline" isProblem {...prompt} />
    </SafeAreaView>
  );
}

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, justifyContent: 'center', padding: GUTTER, backgroundColor: colors.page },
}));
