import { rendersDuring } from './renderCounter';
import { startGame, tap, tapAll } from './app';

const PLAYS = ['Save', 'Clear', 'Goal Against', 'Team Goal', 'Save', 'Ground Ball'];
// Counted, not timed, so a change that makes a tap redraw more than it must fails here.
const MOST_COMPONENTS = 20;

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
