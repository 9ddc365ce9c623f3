import { ActionButton, Body, Sheet } from '../../../components';
import { currentPeriodOf, periodAfter, periodLabel } from '../../../lacrosse';
import { movePeriod } from '../../../redux';
import { strings } from '../../../strings';
import { useLiveAction, useLiveGame } from '../liveGame';

export function PeriodSheet({ onClose }) {
  const label = useLiveGame((game) => periodLabel(currentPeriodOf(game), game));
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
