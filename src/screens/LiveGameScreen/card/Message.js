import { View } from 'react-native';
import { Icon } from '../../../components';
import { EVENT_TYPE_IDS, shotOf } from '../../../lacrosse';
import { RADIUS } from '../../../theme';
import { liveStyles, playColors, SELF_CONTAINED } from '../liveStyles';
import { FixedText, font } from '../LiveText';
import { OFFERS_WIDTH } from './OfferButton';

// The most letters that fit on one line beside the offers, at each size of text.
const FITS = { large: 12, medium: 18, small: 22 };

const sizeOf = ({ length }) => ['large', 'medium'].find((size) => length <= FITS[size]) ?? 'small';

/**
 * The top of the card. `look` is a play's type or one of the theme's toasts. A `detail` is part of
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
    <FixedText numberOfLines={detail ? 3 - textLines : 1} style={styles[`${look}-detail`]}>
      {detail ?? caption}
    </FixedText>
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

/** Of the plays that have a solid button, only a goal against has a solid toast. */
function toastColors(colors, type) {
  const byShot = { save: colors.plays.softSave, goal: colors.toasts.goal }[shotOf({ type })];
  return byShot ?? (type === 'team_goal' ? colors.plays.won : playColors(colors, type));
}

// Every look is built here, so that a tap only picks one.
const useStyles = liveStyles((colors, sizes) => {
  const disc = sizes.toast - 20;
  const lookOf = ([name, { fill, ink, edge }]) => [
    [
      name,
      {
        ...SELF_CONTAINED,
        justifyContent: 'center',
        borderTopLeftRadius: RADIUS,
        borderTopRightRadius: RADIUS,
        backgroundColor: fill,
        pointerEvents: 'none',
      },
    ],
    [
      `${name}-icon`,
      {
        position: 'absolute',
        left: 10,
        top: 10,
        width: disc,
        lineHeight: disc,
        borderRadius: disc / 2,
        textAlign: 'center',
        fontSize: disc * 0.62,
        color: name === 'idle' ? ink : fill,
        backgroundColor: edge,
      },
    ],
    [`${name}-large`, font(sizes.toastText, ink)],
    [`${name}-medium`, font(17, ink)],
    [`${name}-small`, font(14, ink)],
    [`${name}-detail`, font(12, ink, { plain: true })],
  ];
  const looks = [
    ...EVENT_TYPE_IDS.map((type) => [type, toastColors(colors, type)]),
    ...Object.entries(colors.toasts),
  ];
  const rooms = OFFERS_WIDTH.map((width, count) => [
    `beside-${count}`,
    { paddingLeft: count < 2 ? disc + 18 : 10, paddingRight: width + 4 },
  ]);
  return Object.fromEntries([...looks.flatMap(lookOf), ...rooms]);
});
