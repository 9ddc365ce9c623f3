import { expect } from '@playwright/test';
import { gameAboutToStart } from '../../tests/support/madeUpBackup';

/** From a fresh install into Live Game, with Goalie A in the cage. See `gameAboutToStart`. */
export async function openGame(user, options) {
  await user.importBackup(gameAboutToStart(options));
  await user.press(/^Resume game/);
  await expect(user.id('live-score')).toHaveText('0–0');
}

/** Types a time such as "5:30" into the sheet that is asking for one, and keeps it. */
export async function giveTime(user, time) {
  const [minutes, seconds] = time.split(':');
  await user.field('Minutes').fill(minutes);
  await user.field('Seconds').fill(seconds);
  await user.confirm();
}

/** On Game Detail, each goalie's line must read like "Q1–Q2 2/3 24:00", with minutes only if known. */
export const expectGoalieLines = (user, lines) =>
  expect
    .poll(() =>
      user
        .id('goalie-line')
        .evaluateAll((shown) =>
          shown.map((line) =>
            ['periods-in-cage', 'saves-of-shots', 'stat-minutes']
              .flatMap((id) => line.querySelector(`[data-testid=${id}]`)?.textContent ?? [])
              .join(' '),
          ),
        ),
    )
    .toEqual(lines);
