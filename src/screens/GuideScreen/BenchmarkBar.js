import { useState } from 'react';
import { useSelector } from 'react-redux';
import { BenchmarkChoice, Body, Caption, ChipsField, Column, Strong } from '../../components';
import { formatPercent, goalieName, MIN_SHOTS_FOR_BAND } from '../../lacrosse';
import { selectNames } from '../../redux';
import { strings } from '../../strings';
import { BandsPicture } from './pictures/BandsPicture';
import { page } from './prose/page';
import { useAbout } from './useAbout';
import { useTeamBenchmarks } from './useTeamBenchmarks';

function Bands({ benchmark, about: { goalieId, savePct = null, shots } }) {
  const names = useSelector(selectNames);
  const whose = goalieId ? goalieName(names, goalieId) : page.benchmarks.wholeGame;
  const figure = page.benchmarks.figure(whose, formatPercent(savePct));
  const hasTooFewShots = shots < MIN_SHOTS_FOR_BAND;
  return (
    <>
      <Strong>{page.benchmarks.bandsTitle(benchmark.whose)}</Strong>
      <BandsPicture benchmark={benchmark} savePct={hasTooFewShots ? null : savePct} />
      {savePct !== null && (
        <Body testID="own-figure">
          {hasTooFewShots ? `${figure}. ${strings.benchmarks.tooFewShots}.` : `▼ ${figure}`}
        </Body>
      )}
    </>
  );
}

/** A team's benchmark with the goalie's own figure on it. Until one is chosen, it only asks. */
export function BenchmarkBar({ params }) {
  const about = useAbout(params);
  const teams = useTeamBenchmarks(about.teamId);
  const [pickedId, setPickedId] = useState();
  // A goalie's figure is never set against a team that may not be hers.
  const mustPick = teams.length > 1 && about.goalieId;
  const usual = teams.find(({ benchmark }) => benchmark) ?? teams[0];
  const team = teams.find(({ id }) => id === pickedId) ?? (mustPick ? undefined : usual);
  return (
    <Column>
      {team?.benchmark ? (
        <Bands benchmark={team.benchmark} about={about} />
      ) : (
        <Strong>{page.benchmarks.ask}</Strong>
      )}
      {teams.length > 1 && (
        <ChipsField
          label={page.benchmarks.team}
          options={teams.map(({ id, name }) => ({ value: id, label: name }))}
          value={team?.id}
          onChange={setPickedId}
        />
      )}
      {team && <BenchmarkChoice key={team.id} teamId={team.id} />}
      {team?.id && <Caption>{page.benchmarks.forTeam(team.name)}</Caption>}
    </Column>
  );
}
