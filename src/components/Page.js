import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { strings } from '../strings';
import { GAP, GUTTER, themedStyles, useColors } from '../theme';
import { IconAction } from './buttons';
import { Row } from './layout';
import { Heading } from './Typography';
import { UnsavedBanner } from './UnsavedBanner';

// Room under a focused field for its error or suggestions, and for the footer.
const KEYBOARD_CLEARANCE = 150;

/** A screen under the app's header. A tab has no Back button, and the tab bar covers its inset. */
export function Page({ title, isTab, action, children }) {
  const styles = useStyles();
  const { ink } = useColors().header;
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  return (
    <View style={[styles.page, !isTab && { paddingBottom: insets.bottom }]}>
      <View style={[styles.header, { paddingTop: insets.top }]}>
        <Row style={styles.bar}>
          {!isTab && (
            <IconAction
              icon="arrow-left"
              label={strings.common.back}
              color={ink}
              onPress={() => navigation.goBack()}
            />
          )}
          <Heading
            aria-level={1}
            numberOfLines={1}
            style={[styles.title, isTab && styles.tabTitle]}
          >
            {title}
          </Heading>
          {action && <IconAction {...action} color={ink} />}
        </Row>
      </View>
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
  header: { backgroundColor: colors.header.fill },
  bar: { minHeight: 56, paddingHorizontal: 4, gap: 4 },
  title: { flex: 1, fontSize: 21, color: colors.header.ink },
  tabTitle: { marginLeft: GUTTER - 4 },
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
