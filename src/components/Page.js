import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { Appbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { strings } from '../strings';
import { GAP, GUTTER, themedStyles, useColors } from '../theme';
import { iconTarget } from './buttons';
import { UnsavedBanner } from './UnsavedBanner';

// Room under a focused field for its error or suggestions, and for the footer.
const KEYBOARD_CLEARANCE = 150;

/** A screen under the app's header. A tab has no Back button, and the tab bar covers its inset. */
export function Page({ title, isTab, actions = [], children }) {
  const styles = useStyles();
  const { ink } = useColors().header;
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const back = { icon: 'arrow-left', label: strings.common.back, onPress: navigation.goBack };
  const barAction = ({ icon, label, onPress }) => (
    <Appbar.Action
      key={label}
      icon={icon}
      color={ink}
      accessibilityLabel={label}
      hitSlop={0}
      onPress={() => onPress()}
      style={iconTarget}
    />
  );
  return (
    <View style={[styles.page, !isTab && { paddingBottom: insets.bottom }]}>
      <Appbar.Header style={styles.header}>
        {!isTab && barAction(back)}
        <Appbar.Content title={title} color={ink} />
        {actions.map(barAction)}
      </Appbar.Header>
      <UnsavedBanner />
      {children}
    </View>
  );
}

/** A page whose content scrolls above an optional fixed footer. Both stay clear of the keyboard. */
export function ScrollPage({ children, footer, ...page }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Page {...page}>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
      >
        <View style={styles.content}>{children}</View>
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView offset={{ opened: insets.bottom }} style={styles.footer}>
          {footer}
        </KeyboardStickyView>
      )}
    </Page>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  header: { height: 56, backgroundColor: colors.header.fill },
  content: { padding: GUTTER, gap: GUTTER },
  footer: {
    paddingHorizontal: GUTTER,
    paddingVertical: GAP,
    gap: 4,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.card,
  },
}));
