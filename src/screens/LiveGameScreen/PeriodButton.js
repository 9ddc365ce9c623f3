import { useState } from 'react';
import { ActionButton, Body, Icon, Sheet } from '../../components';
import { periodAfter, periodLabel } from '../../lacrosse';
import { movePeriod } from '../../redux';
import { strings } from '../../strings';
import { TARGET, useColors } from '../../theme';
import { useLiveAction, useLiveGame } from './liveGame';
import { liveStyles } from './liveStyles';
import { font, LiveText } from './LiveText';
import { LiveButton } from './touch/LiveButton';

function PeriodSheet({ label, onClose }) {
  const act = useLiveAction();
  const earlier = useLiveGame((game) => {
    const period = periodAfter(game, game.currentPeriod, -1);
    return period && periodLabel(period, game);
  });
  const goBack = () => {
    onClose();
    act(movePeriod, -1);
  };
  return (
    <Sheet title={strings.live.periodTitle(label)} onClose={onClose}>
      <Body>{earlier ? strings.live.periodHelp : strings.live.firstPeriod}</Body>
      {earlier && (
        <ActionButton
          testID="confirm"
          mode="contained"
          label={strings.live.goBackTo(earlier)}
          onPress={goBack}
        />
      )}
    </Sheet>
  );
}

export function PeriodButton() {
  const styles = useStyles();
  const { ink } = useColors().header;
  const [isOpen, setOpen] = useState(false);
  const label = useLiveGame((game) => periodLabel(game.currentPeriod, game));
  return (
    <>
      <LiveButton
        label={strings.live.changePeriod(label)}
        onPress={() => setOpen(true)}
        style={styles.button}
      >
        <LiveText isLarge testID="live-period" style={styles.period}>
          {label}
        </LiveText>
        <Icon name="menu-down" size={20} color={ink} />
      </LiveButton>
      {isOpen && <PeriodSheet label={label} onClose={() => setOpen(false)} />}
    </>
  );
}

const useStyles = liveStyles(({ header: { ink } }, sizes) => ({
  button: {
    width: sizes.right,
    height: TARGET,
    flexDirection: 'row',
    paddingLeft: 8,
    marginLeft: 4,
    borderWidth: 1,
    borderColor: ink,
  },
  period: font(sizes.count, ink),
}));
