import { memo, useId } from 'react';
import { View } from 'react-native';
import { Icon, useDoubleTapGuard } from '../../../components';
import { useColors } from '../../../theme';
import { playHaptic } from '../haptics';
import { liveStyles } from '../liveStyles';
import { FixedText, font } from '../LiveText';
import { LiveButton } from '../touch/LiveButton';

/** The width that no offer, one offer and two offers take from the toast. */
export const OFFERS_WIDTH = [0, 120, 172];

/** This is all that stays the same when Where? moves on to another shot. */
const Face = memo(function Face({ icon, label }) {
  const styles = useStyles();
  const { link } = useColors();
  return (
    <>
      <View style={styles.face} />
      <View style={styles.firstLine}>
        {icon && <Icon name={icon} size={16} color={link} />}
        <FixedText numberOfLines={3} style={styles.label}>
          {label}
        </FixedText>
      </View>
    </>
  );
});

/**
 * A button at the end of the toast. Its second line is either the `object` that completes its name,
 * as in "Put back Save", or what it is `about`. Another offer may take its place, so the second half
 * of a double tap is dropped, unless the offer `repeats`.
 */
export function OfferButton({ icon, label, object, about, isAlone, repeats, onPress }) {
  const styles = useStyles();
  const noteId = useId();
  const guardDoubleTap = useDoubleTapGuard();
  const note = object ?? about;
  const press = () => {
    if (!repeats) guardDoubleTap();
    playHaptic('other');
    onPress();
  };
  return (
    <LiveButton
      label={object ? `${label} ${object}` : label}
      {...(about && { accessibilityValue: { text: about }, 'aria-describedby': noteId })}
      onPress={press}
      style={isAlone ? styles.alone : styles.paired}
    >
      <Face icon={isAlone && icon} label={label} />
      {note && (
        <FixedText id={noteId} numberOfLines={2} style={styles.note}>
          {note}
        </FixedText>
      )}
    </LiveButton>
  );
}

const useStyles = liveStyles((colors, { offerInset: inset }) => {
  const target = { alignItems: 'stretch', paddingLeft: 3, paddingRight: inset + 3 };
  return {
    alone: { ...target, width: OFFERS_WIDTH[1] },
    paired: { ...target, width: OFFERS_WIDTH[2] / 2 },
    face: {
      position: 'absolute',
      top: inset,
      right: inset,
      bottom: inset,
      left: 0,
      borderRadius: 10,
      backgroundColor: colors.card,
    },
    firstLine: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 4 },
    label: { ...font(14, colors.link, { centered: true }), lineHeight: 15, flexShrink: 1 },
    note: { ...font(12, colors.link, { plain: true, centered: true }), lineHeight: 14 },
  };
});
