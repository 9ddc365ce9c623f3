import { screen, within } from '@testing-library/react-native';
import { madeUpBackup } from '../support/madeUpBackup';
import { expectText, fillIn, importFile, openApp, startGame, tap, tapAll } from './app';

const BENCHMARKS = 'Save % and benchmarks';
const bands = () => screen.queryByLabelText(/^Save % bands/);

test('a question unfolds to its cases, a search shows it whole, and a miss lists the questions', async () => {
  await openApp();
  await tapAll('Settings', 'Guide', 'The goalie lost the ball. Had it reached the attacking end?');
  expect(screen.getByTestId('guide-turnover')).toHaveTextContent(/Turnover$/);

  await fillIn('Search the guide', 'goalie blocked it');
  const card = within(screen.getAllByTestId('guide-answer')[0]);
  expect(card.getByTestId('guide-save')).toHaveTextContent(/^The goalie.*Save$/);
  expect(card.getByTestId('guide-defender')).toHaveTextContent(/No tap$/);

  await fillIn('Search the guide', 'xylophone');
  expectText('No answer found');
  expectText('Who stopped it?');
  expect(screen.queryByTestId('guide-answer')).toBeNull();
});

test('nothing is plotted before a benchmark is chosen, nor on too few shots', async () => {
  await startGame();
  await tapAll('Save', 'Guide', BENCHMARKS, 'Girls / women');
  expect(bands()).toBeNull();
  expect(screen.queryByTestId('own-figure')).toBeNull();
  await tap('Youth');
  expect(bands()).toHaveAccessibleName(/youth girls/);
  expectText('Game total: 100.0%. Too few shots to compare.');
});

test("from Settings, each team's own level is shown", async () => {
  const backup = madeUpBackup(1);
  const [team, ...opponents] = backup.teams;
  const teamOf = (name, benchmarkGame) => ({
    ...team,
    name,
    benchmarkGame,
    benchmarkLevel: 'youth',
  });
  const teams = [teamOf('Asters', 'girls'), { ...teamOf('Bears', 'boys'), id: 'bears' }];
  await openApp();
  await tap('Settings');
  await importFile({ ...backup, teams: [...teams, ...opponents] });
  await tapAll('Guide', BENCHMARKS);
  expect(bands()).toHaveAccessibleName(/youth girls/);
  expect(screen.getAllByTestId('own-benchmark')).toHaveLength(2);
  await tap('Bears');
  expect(bands()).toHaveAccessibleName(/youth boys/);
});
