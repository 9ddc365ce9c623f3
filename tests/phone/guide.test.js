import { screen, within } from '@testing-library/react-native';
import { madeUpBackup } from '../support/madeUpBackup';
import { expectText, fillIn, importFile, openApp, startGame, tap, tapAll, tapId } from './app';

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
  expectText(/^Game total: 100.0%. Too few shots/);
});

/** Opens Settings with one goalie, who has played a game for a girls' team and one for a boys'. */
async function importTwoTeams() {
  const backup = madeUpBackup(2, 1, { goalieCount: 1 });
  const [team, ...opponents] = backup.teams;
  const youth = { ...team, benchmarkLevel: 'youth' };
  const girls = { ...youth, name: 'Asters', benchmarkGame: 'girls' };
  const boys = { ...youth, id: 'bears', name: 'Bears', benchmarkGame: 'boys' };
  const games = [backup.games[0], { ...backup.games[1], teamId: boys.id }];
  await openApp();
  await tap('Settings');
  await importFile({ ...backup, games, teams: [girls, boys, ...opponents] });
}

test("from Settings, each team's own level is shown", async () => {
  await importTwoTeams();
  await tapAll('Guide', BENCHMARKS);
  expect(bands()).toHaveAccessibleName(/youth girls/);
  expect(screen.getAllByTestId('own-benchmark')).toHaveLength(2);
  await tap('Bears');
  expect(bands()).toHaveAccessibleName(/youth boys/);
});

test('a figure from the games of two teams is not plotted until a team is chosen', async () => {
  await importTwoTeams();
  await tapAll('Back', 'Roster', /^Goalie A/);
  await tapId('stat-savePct');
  expect(bands()).toBeNull();
  await tap('Bears');
  expect(screen.getByTestId('own-figure')).toHaveTextContent(/^▼ Goalie A/);
});
