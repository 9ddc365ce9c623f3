import { useWatch } from 'react-hook-form';
import { useSelector } from 'react-redux';
import { MoreOptions } from '../../components';
import { formatDayAndTime, HALVES } from '../../lacrosse';
import { selectRecord } from '../../redux';
import { strings } from '../../strings';
import { PeriodFields } from './PeriodFields';
import { WhenAndWhereFields } from './WhenAndWhereFields';

/** The fields that a game can start without, because each has a default. */
export function OptionalFields({ gameId }) {
  const { periodFormat, periodMinutes, homeAway, startedAt, seasonId, location } = useWatch();
  const season = useSelector((state) => selectRecord(state, 'seasons', seasonId));
  const summary = {
    periodFormat: periodFormat === HALVES ? strings.gameForm.halves : strings.gameForm.quarters,
    periodMinutes: periodMinutes.trim() && strings.gameForm.minutesEach(periodMinutes.trim()),
    homeAway: strings.common.homeAway[homeAway],
    startedAt: startedAt && formatDayAndTime(startedAt),
    seasonId: season?.label,
    location: location.trim(),
  };
  return (
    <MoreOptions summary={summary} isEditing={Boolean(gameId)}>
      <PeriodFields gameId={gameId} />
      <WhenAndWhereFields isNewGame={!gameId} />
    </MoreOptions>
  );
}
