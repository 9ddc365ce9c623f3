import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { Appbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { strings } from '../strings';
import { GAP, GUTTER, themedStyles, useColors } from '../theme';
import { ActionButton, iconTarget } from './buttons';
import { OverflowMenu } from './overlays/OverflowMenu';
import { UnsavedBanner } from './UnsavedBanner';

// Room under a focused field for its error or suggestions, and for the footer.
const KEYBOARD_CLEARANCE = 150;

/**
 * A screen under the app's header. A tab has no Back button, and the tab bar covers its inset. Each
 * of `actions` is `{ icon, label, onPress }`, and shows its `text` beside the icon if it has one.
 * `menu` holds the props of an OverflowMenu.
 */
export function Page({ title, isTab, actions = [], menu, children }) {
  const styles = useStyles();
  const { ink } = useColors().header;
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const back = { icon: 'arrow-left', label: strings.common.back, onPress: navigation.goBack };
  const barAction = ({ icon, label, text, onPress }) => {
    const button = { icon, accessibilityLabel: label, onPress: () => onPress() };
    return text ? (
      <ActionButton key={label} {...button} compact mode="text" label={text} textColor={ink} />
    ) : (
      <Appbar.Action key={label} {...button} color={ink} hitSlop={0} style={iconTarget} />
    );
  };
  return (
    <View style={[styles.page, !isTab && { paddingBottom: insets.bottom }]}>
      <Appbar.Header style={styles.header}>
        {!isTab && barAction(back)}
        <Appbar.Content title={title} color={ink} />
        {actions.map(barAction)}
        {menu && <OverflowMenu {...menu} iconColor={ink} />}
      </Appbar.Header>
      <UnsavedBanner />
      {children}
    </View>
  );
}

/** A page whose content scrolls above an optional fixed footer. Both stay clear of the keyboard. */
export function ScrollPage({ children, footer, scrollRef, ...page }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Page {...page}>
      <KeyboardAwareScrollView
        ref={scrollRef}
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
