import { useState } from 'react';
import { Icon } from '../../components';
import { currentPeriodOf, periodLabel } from '../../lacrosse';
import { strings } from '../../strings';
import { TARGET, useColors } from '../../theme';
import { PeriodSheet } from './fixing/PeriodSheet';
import { useLiveGame } from './liveGame';
import { liveStyles } from './liveStyles';
import { font, LiveText } from './LiveText';
import { LiveButton } from './touch/LiveButton';

export function PeriodButton() {
  const styles = useStyles();
  const { ink } = useColors().header;
  const [isOpen, setOpen] = useState(false);
  const label = useLiveGame((game) => periodLabel(currentPeriodOf(game), game));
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
      {isOpen && <PeriodSheet onClose={() => setOpen(false)} />}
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
