import { useEffect } from 'react';
import { ScrollView } from 'react-native';
import { Modal } from 'react-native-paper';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { strings } from '../../strings';
import { GUTTER, RADIUS, themedStyles } from '../../theme';
import { IconAction } from '../buttons';
import { Column, Grow, KEYBOARD_SCROLLS, Row } from '../layout';
import { Caption, Heading } from '../Typography';
import { Overlay, WITHIN_SCREEN } from './Overlay';

const SLIDE = { distance: 40, ms: 160 };

/**
 * A bottom sheet, open for as long as it is rendered. Give it `children`, or a `list` that scrolls
 * itself. A new `step` makes it another sheet, which the other half of a double tap must not reach.
 */
export function Sheet({
  title,
  subtitle,
  badge,
  step = title,
  onClose,
  children,
  list,
  footer,
  contentStyle,
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(SLIDE.distance);
  useEffect(() => offset.set(withTiming(0, { duration: SLIDE.ms })), [offset]);
  const sliding = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  return (
    <Overlay title={title} step={step} onClose={onClose}>
      <Modal
        visible
        onDismiss={onClose}
        style={styles.backdrop}
        contentContainerStyle={WITHIN_SCREEN}
      >
        <Animated.View style={[styles.sheet, { paddingBottom: insets.bottom }, sliding]}>
          <Row style={styles.titleRow}>
            {badge}
            <Grow>
              <Heading numberOfLines={2}>{title}</Heading>
              {subtitle ? <Caption>{subtitle}</Caption> : null}
            </Grow>
            <IconAction icon="close" label={strings.common.close} onPress={onClose} />
          </Row>
          {list ?? (
            <ScrollView
              {...KEYBOARD_SCROLLS}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[styles.content, contentStyle]}
            >
              {children}
            </ScrollView>
          )}
          {footer && <Column style={styles.footer}>{footer}</Column>}
        </Animated.View>
      </Modal>
    </Overlay>
  );
}

const useStyles = themedStyles((colors) => ({
  backdrop: { justifyContent: 'flex-end', marginBottom: 0 },
  sheet: {
    flexShrink: 1,
    backgroundColor: colors.card,
    borderTopLeftRadius: RADIUS,
    borderTopRightRadius: RADIUS,
  },
  titleRow: { paddingLeft: GUTTER, paddingRight: 4, paddingTop: 8, paddingBottom: 4, gap: 12 },
  content: { paddingHorizontal: GUTTER, paddingTop: 4, paddingBottom: GUTTER, gap: 12 },
  footer: {
    padding: GUTTER,
    paddingVertical: 8,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
}));
