import { memo } from 'react';
import { View } from 'react-native';
import { Icon } from '../../../components';
import { RADIUS } from '../../../theme';
import { liveStyles, SELF_CONTAINED } from '../liveStyles';
import { FixedText, font } from '../LiveText';
import { OFFERS_WIDTH } from './OfferButton';

// The most letters that fit on one line beside the offers, at each size of text.
const FITS = { large: 12, medium: 18, small: 22 };

const SOLID_LOOKS = ['goal', 'failure'];

const sizeOf = ({ length }) => ['large', 'medium'].find((size) => length <= FITS[size]) ?? 'small';

// From one play to the next, the goalie and the period rarely change.
const SecondLine = memo(FixedText);

/**
 * The top of the card. `look` names one of the theme's toasts. A `detail` is part of
 * the message, and a `caption` only says more about it. Two offers leave no room for the icon.
 */
export function Message({ look, icon, text, detail, caption, offerCount, testID = 'toast', role }) {
  const styles = useStyles();
  const textLines = text.length > FITS.small || !(detail ?? caption) ? 2 : 1;
  const firstLine = (
    <FixedText
      testID={detail ? undefined : testID}
      numberOfLines={textLines}
      style={styles[`${look}-${sizeOf(text)}`]}
    >
      {text}
    </FixedText>
  );
  const secondLine = (
    <SecondLine
      numberOfLines={detail ? 3 - textLines : 1}
      style={detail || SOLID_LOOKS.includes(look) ? styles[`${look}-detail`] : styles.caption}
    >
      {detail ?? caption}
    </SecondLine>
  );
  return (
    <View role={role} style={[styles[look], styles[`beside-${offerCount}`]]}>
      {offerCount < 2 && <Icon name={icon} style={styles[`${look}-icon`]} />}
      {detail ? (
        <View testID={testID}>
          {firstLine}
          {secondLine}
        </View>
      ) : (
        firstLine
      )}
      {caption && secondLine}
    </View>
  );
}

// Every look is built here, so that a tap only picks one.
const useStyles = liveStyles((colors, sizes) => {
  const disc = sizes.toast - 20;
  const box = {
    ...SELF_CONTAINED,
    justifyContent: 'center',
    borderTopLeftRadius: RADIUS,
    borderTopRightRadius: RADIUS,
    pointerEvents: 'none',
  };
  const icon = {
    position: 'absolute',
    left: 10,
    top: 10,
    width: disc,
    lineHeight: disc,
    borderRadius: disc / 2,
    textAlign: 'center',
    fontSize: Math.round(disc * 0.62),
  };
  const looks = Object.entries(colors.toasts).flatMap(([look, { fill, ink, mark = ink }]) => [
    [look, { ...box, backgroundColor: fill }],
    [`${look}-icon`, { ...icon, color: look === 'idle' ? ink : fill, backgroundColor: mark }],
    [`${look}-large`, font(sizes.toastText, ink)],
    [`${look}-medium`, font(17, ink)],
    [`${look}-small`, font(14, ink)],
    [`${look}-detail`, font(12, ink, { plain: true })],
  ]);
  const rooms = OFFERS_WIDTH.map((width, count) => [
    `beside-${count}`,
    { paddingLeft: count < 2 ? disc + 18 : 10, paddingRight: width + 4 },
  ]);
  return {
    ...Object.fromEntries([...looks, ...rooms]),
    caption: font(12, colors.caption, { plain: true }),
  };
});
