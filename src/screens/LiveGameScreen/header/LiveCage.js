import { memo } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { CageGrid, chosenProps, Icon, useDoubleTapGuard } from '../../../components';
import { shotOf } from '../../../lacrosse';
import {
  latestShotOf,
  placeLatestShot,
  selectPreferences,
  selectSession,
  toggleCage,
} from '../../../redux';
import { strings } from '../../../strings';
import { TARGET, useColors } from '../../../theme';
import { playHaptic } from '../haptics';
import { useLiveAction, useLiveGame } from '../liveGame';
import { liveStyles, SELF_CONTAINED } from '../liveStyles';
import { FixedText, font, LiveText, Value } from '../LiveText';
import { MARGIN, SPACE } from '../sizes';
import { LiveButton } from '../touch/LiveButton';

const isCageOpen = (game, state) => selectSession(state, game.id).isCageOpen;

const question = (game) => strings.live.whereWas[shotOf(latestShotOf(game) ?? {})];

/** A row of the header that keeps its room, but is out of sight and reach, while the cage is open. */
export function UnderCage({ style, children }) {
  const styles = useStyles();
  const isHidden = useLiveGame(isCageOpen);
  return (
    <View style={style}>
      <View style={[styles.row, isHidden && styles.hidden]}>{children}</View>
    </View>
  );
}

function Zone({ placement }) {
  const styles = useStyles();
  const act = useLiveAction();
  const guardDoubleTap = useDoubleTapGuard();
  const isChosen = useLiveGame((game) => latestShotOf(game)?.placement === placement);
  const label = strings.placement.zones[placement];
  const place = () => {
    guardDoubleTap();
    if (act(placeLatestShot, placement)) playHaptic('other');
  };
  return (
    <LiveButton
      label={label}
      {...chosenProps(isChosen)}
      onPress={place}
      style={[styles.zone, isChosen && styles.chosenZone]}
    >
      <LiveText style={[styles.zoneLabel, isChosen && styles.chosenLabel]}>
        {label.replace(' ', '\n')}
      </LiveText>
    </LiveButton>
  );
}

const CageAndCaption = memo(function CageAndCaption() {
  const styles = useStyles();
  const { ink } = useColors().header;
  const act = useLiveAction();
  const guardDoubleTap = useDoubleTapGuard();
  const skip = () => {
    guardDoubleTap();
    act(toggleCage, false);
  };
  return (
    <>
      <View style={styles.side}>
        <View accessible style={styles.caption}>
          <FixedText style={styles.question}>
            <Value of={question} />
          </FixedText>
          <FixedText style={styles.hint}>{strings.placement.asShooterSees}</FixedText>
        </View>
        <LiveButton label={strings.placement.skip} onPress={skip} style={styles.skip}>
          <Icon name="close" size={20} color={ink} />
          <LiveText style={styles.skipLabel}>{strings.placement.skip}</LiveText>
        </LiveButton>
      </View>
      <CageGrid renderZone={(placement) => <Zone placement={placement} />} style={styles.cage} />
    </>
  );
});

/** Takes the whole header but its save %, so that every play and Undo stay where they are and work. */
export function LiveCage() {
  const styles = useStyles();
  const isOpen = useLiveGame(isCageOpen);
  // Where shots open the cage by themselves it is kept ready, so that no tap has to build it.
  const isKept = useLiveGame((game, state) => selectPreferences(state).placementPrompt !== 'never');
  if (!isOpen && !isKept) return null;
  return (
    <View style={[styles.panel, !isOpen && styles.hidden]}>
      <CageAndCaption />
    </View>
  );
}

const useStyles = liveStyles(({ header, ...colors }, sizes) => ({
  row: { ...SELF_CONTAINED, flexDirection: 'row', alignItems: 'center', gap: SPACE },
  // A browser can hide the row without laying it out again.
  hidden: Platform.select({ web: { visibility: 'hidden' }, default: { display: 'none' } }),
  panel: { ...SELF_CONTAINED, flexDirection: 'row', gap: SPACE },
  side: { width: sizes.percentWidth, justifyContent: 'space-between' },
  caption: { height: TARGET, justifyContent: 'center', paddingLeft: MARGIN },
  question: font(sizes.question, header.ink),
  hint: font(12, header.ink, { plain: true }),
  skip: { height: TARGET, flexDirection: 'row', gap: SPACE, backgroundColor: header.control },
  skipLabel: font(15, header.ink),
  cage: { flex: 1, marginTop: SPACE, borderTopLeftRadius: 4, borderTopRightRadius: 4 },
  zone: {
    flex: 1,
    borderRadius: 0,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.fieldBorder,
  },
  chosenZone: { backgroundColor: colors.chosen.fill },
  zoneLabel: font(13, colors.text, { centered: true }),
  chosenLabel: { color: colors.chosen.ink },
}));
