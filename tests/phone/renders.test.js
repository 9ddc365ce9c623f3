import { rendersDuring } from './renderCounter';
import { startGame, tap, tapAll } from './app';

const PLAYS = ['Save', 'Clear', 'Goal Against', 'Team Goal', 'Save', 'Ground Ball'];
// A shot renders the most, because it changes the figures and Where? as well as the toast.
const MOST_COMPONENTS = 25;

test('a tap is one commit of few components', async () => {
  await startGame();
  await tapAll(...PLAYS);
  const taps = [];
  for (const label of PLAYS) taps.push(await rendersDuring(() => tap(label)));
  if (process.env.SHOW_RENDERS) console.log(JSON.stringify(taps));
  for (const { commits, components } of taps) {
    expect(commits).toBe(1);
    expect(components).toBeLessThanOrEqual(MOST_COMPONENTS);
  }
});
