import { eventsOf, gameForm, goalieForm, seasonForm, teamForm } from '../../src/lacrosse';
import {
  addMissedPlay,
  chooseBenchmark,
  choosePreferences,
  endGame,
  mergeRecords,
  nextPeriod,
  placeShot,
  recordPlay,
  reopenGame,
  saveRecord,
  startGame,
  switchGoalie,
  timeEnding,
  timeGoalieLine,
} from '../../src/redux';
import { phoneWith } from './phones';

jest.useFakeTimers();

/** Fails once a form has a field that this test does not fill in. */
function everyFieldOf(form, values) {
  expect(Object.keys(values)).toEqual(expect.arrayContaining(Object.keys(form.shape)));
  return values;
}

test('every field that a form or a step stores comes back from a backup', async () => {
  const phone = await phoneWith();
  const add = (kind, fields) => phone.run(saveRecord(kind, fields));
  async function addAndMerge(kind, form, fields) {
    const [id, duplicate] = [await add(kind, everyFieldOf(form, fields)), await add(kind, fields)];
    await phone.run(mergeRecords(kind, duplicate, id));
    return id;
  }
  const benchmark = { benchmarkGame: 'girls', benchmarkLevel: 'youth' };
  const teamId = await addAndMerge('teams', teamForm, { name: 'Us', kind: 'own', ...benchmark });
  const ava = await addAndMerge('goalies', goalieForm, {
    name: 'Ava',
    jersey: 0,
    gradYear: 2031,
    teamId,
    hand: 'left',
  });
  const bo = await add('goalies', { name: 'Bo' });
  const seasonId = await addAndMerge('seasons', seasonForm, {
    label: 'Spring',
    startDate: '2026-03-01',
    endDate: '2026-06-30',
  });
  const details = everyFieldOf(gameForm, {
    teamId,
    opponentId: '',
    opponentName: 'Them',
    startedAt: '2026-04-11T15:00:00.000Z',
    location: 'Field 2',
    seasonId,
    homeAway: 'away',
    goalieIds: [ava, bo],
    activeGoalieId: ava,
    periodFormat: 'halves',
    periodMinutes: 20,
    notes: 'Wet',
  });
  const id = await phone.run(startGame(details));
  const game = () => phone.find('games', id);
  await phone.run(recordPlay(id, 'save'));
  const [save] = eventsOf(game());
  await phone.run(placeShot(id, save.id, 'low_left'));
  await phone.run(addMissedPlay(id, { beforeId: save.id }, 'team_goal'));
  await phone.run(switchGoalie(id, bo));
  await phone.run(timeGoalieLine(id, game().timeline.at(-1).id, 300));
  await phone.run(nextPeriod(id));
  await phone.run(timeEnding(id, { period: 2, clock: 60 }));
  await phone.run(endGame(id, { team: 0, opponent: 2, isConfirmed: true }));
  await phone.run(reopenGame(id));
  await phone.run(chooseBenchmark(undefined, benchmark));
  await phone.run(choosePreferences({ placementPrompt: 'goals' }));
  expect(game()).toMatchObject({
    timeline: [{}, { type: 'team_goal' }, { placement: 'low_left' }, { clock: 300 }, {}],
    ending: { clock: 60 },
    untappedGoals: -1,
    untappedGoalsAgainst: 2,
  });

  const restored = await phoneWith(JSON.parse(await phone.backUp()));
  expect(restored.records()).toMatchObject(phone.records());
});
