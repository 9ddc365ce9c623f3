import { useNavigation } from '@react-navigation/native';
import { useContext, useId, useState } from 'react';
import { View } from 'react-native';
import { Icon, useDoubleTapGuard } from '../../../components';
import { activeGoalieOf, currentPeriodOf, OVERTIME, periodLabel } from '../../../lacrosse';
import { nextPeriod, selectGoalieName } from '../../../redux';
import { strings } from '../../../strings';
import { RADIUS, TARGET, themedStyles, useColors } from '../../../theme';
import { PeriodSheet } from '../fixing/PeriodSheet';
import { playHaptic } from '../haptics';
import { GameId, useLiveAction, useLiveGame } from '../liveGame';
import { FixedText, font, LiveText } from '../LiveText';
import { LiveButton } from '../touch/LiveButton';
import { UnderCage } from './LiveCage';
import { SwitchGoalieSheet } from './SwitchGoalieSheet';

const FITS_ONE_LINE = 15;

function GoalieButton() {
  const styles = useStyles();
  const { ink } = useColors().header;
  const nameId = useId();
  const [isOpen, setOpen] = useState(false);
  const name = useLiveGame((game, state) => selectGoalieName(state, activeGoalieOf(game)));
  const isLong = name.length > FITS_ONE_LINE;
  return (
    <>
      <LiveButton
        label={strings.live.switchGoalie}
        accessibilityValue={{ text: name }}
        aria-describedby={nameId}
        onPress={() => setOpen(true)}
        style={styles.goalie}
      >
        <FixedText
          id={nameId}
          testID="live-goalie"
          numberOfLines={isLong ? 2 : 1}
          style={isLong ? styles.longName : styles.name}
        >
          {name}
        </FixedText>
        <View style={styles.switchLine}>
          <Icon name="swap-horizontal" size={14} color={ink} />
          <FixedText style={styles.small}>{strings.live.switchGoalie}</FixedText>
        </View>
      </LiveButton>
      {isOpen && <SwitchGoalieSheet onClose={() => setOpen(false)} />}
    </>
  );
}

function PeriodButtons() {
  const styles = useStyles();
  const act = useLiveAction();
  const guardDoubleTap = useDoubleTapGuard();
  const [isOpen, setOpen] = useState(false);
  const period = useLiveGame((game) => periodLabel(currentPeriodOf(game), game));
  const isOvertime = useLiveGame((game) => currentPeriodOf(game) === OVERTIME);
  const advance = () => {
    guardDoubleTap();
    if (act(nextPeriod)) playHaptic('other');
  };
  return (
    <View style={styles.periods}>
      <LiveButton
        label={strings.live.changePeriod(period)}
        onPress={() => setOpen(true)}
        style={styles.period}
      >
        <FixedText testID="live-period" style={styles.periodLabel}>
          {period}
        </FixedText>
      </LiveButton>
      <View style={styles.divider} />
      <LiveButton
        label={strings.live.nextPeriod}
        disabled={isOvertime}
        onPress={advance}
        style={styles.next}
      >
        <LiveText style={[styles.nextLabel, isOvertime && styles.off]}>
          {strings.live.nextPeriod}
        </LiveText>
      </LiveButton>
      {isOpen && <PeriodSheet onClose={() => setOpen(false)} />}
    </View>
  );
}

function GuideButton() {
  const styles = useStyles();
  const { ink } = useColors().header;
  const navigation = useNavigation();
  const gameId = useContext(GameId);
  return (
    <LiveButton
      label={strings.common.guide}
      onPress={() => navigation.navigate('Guide', { entry: 'whichButton', gameId })}
      style={styles.guide}
    >
      <Icon name="help-circle-outline" size={20} color={ink} />
      <LiveText style={styles.small}>{strings.common.guide}</LiveText>
    </LiveButton>
  );
}

export function GameControls() {
  const styles = useStyles();
  return (
    <UnderCage style={styles.row}>
      <GoalieButton />
      <PeriodButtons />
      <GuideButton />
    </UnderCage>
  );
}

const useStyles = themedStyles(({ header: { ink, control } }) => {
  const pill = { height: TARGET, borderRadius: RADIUS, backgroundColor: control };
  return {
    row: { height: TARGET },
    goalie: { ...pill, flex: 1, alignItems: 'stretch', paddingLeft: 10, paddingRight: 6 },
    name: font(17, ink),
    longName: { ...font(14, ink), lineHeight: 15 },
    switchLine: { flexDirection: 'row', alignItems: 'center', gap: 3 },
    small: font(12, ink, { plain: true }),
    periods: { ...pill, flexDirection: 'row' },
    period: { width: TARGET },
    periodLabel: font(20, ink),
    divider: { width: 1, marginVertical: 12, backgroundColor: ink, opacity: 0.35 },
    next: { width: 76 },
    nextLabel: font(14, ink),
    off: { opacity: 0.5 },
    guide: { ...pill, width: TARGET },
  };
});
