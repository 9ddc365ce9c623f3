import { eventsOf } from '../src/lacrosse';
import { expect, test } from './support/fixtures';
import { userOf } from './support/user';

const storedGames = async (user) =>
  Object.entries(await user.stored()).filter(([key]) => key.includes('/game/'));

const storedPlays = async (user) =>
  (await storedGames(user)).flatMap(([, text]) =>
    eventsOf(JSON.parse(text)).map(({ type }) => type),
  );

test('a tap that cannot be stored is reported, and Retry stores it', async ({ user, page }) => {
  await user.setUp();
  await user.startGame();
  // Messages are noted as they appear, since the first one is too brief to poll for.
  const fault = await page.evaluateHandle(() => {
    const state = { isOn: true, messages: [] };
    const { setItem } = Storage.prototype;
    Storage.prototype.setItem = function (key, value) {
      if (state.isOn) throw new Error('Write failed');
      setItem.call(this, key, value);
    };
    new MutationObserver(() =>
      state.messages.push(document.querySelector('[data-testid=toast]')?.textContent),
    ).observe(document.body, { subtree: true, childList: true, characterData: true });
    return state;
  });

  await user.press('Save');
  await expect(user.id('toast')).toHaveText('1 tap not saved');
  const { messages } = await fault.jsonValue();
  expect([...new Set(messages.filter(Boolean))]).toEqual([
    "Couldn't save, retrying",
    '1 tap not saved',
  ]);
  await expect(user.id('live-saves')).toHaveText('1');
  expect(await storedPlays(user)).toEqual([]);

  await test.step('the browser asks before the page closes', async () => {
    const asked = page.waitForEvent('dialog');
    await page.close({ runBeforeUnload: true });
    expect((await asked).type()).toBe('beforeunload');
    await (await asked).dismiss();
  });

  await fault.evaluate((state) => Object.assign(state, { isOn: false }));
  await user.press('Retry');
  await expect(user.button('Retry')).toBeHidden();
  await expect.poll(() => storedPlays(user)).toEqual(['save']);
});

test('a damaged game is left untouched while everything else works', async ({ user, page }) => {
  await user.setUp();
  await user.playGame('Lakeshore', ['Goal Against']);
  const [[key, text]] = await storedGames(user);
  await user.playGame('Northgate', ['Save']);
  const damaged = text.slice(0, 80);
  await page.evaluate((entry) => localStorage.setItem(...entry), [key, damaged]);
  await page.reload();

  await expect(user.text("Some data couldn't be read")).toBeVisible();
  await expect(user.button(/^vs /)).toHaveCount(1);
  await expect(user.button(/^vs /)).toContainText('Northgate');
  await user.playGame('Hillcrest', ['Clear']);
  await user.press('Settings');
  const backup = JSON.parse((await user.download('Export full backup')).text);
  expect(backup.games).toHaveLength(2);
  expect(backup.events.map(({ type }) => type).sort()).toEqual(['clear', 'save']);
  expect((await user.stored())[key]).toBe(damaged);
});

test('a form left open keeps the goalie that another tab has put in', async ({ user, context }) => {
  await user.setUp(['Goalie A', 'Goalie B']);
  await user.startGame('Lakeshore', { goalies: ['Goalie A'] });
  const other = userOf(await context.newPage());
  await other.page.goto('/');
  await other.tab('History');
  await other.id('game-row').click();
  await other.menu('this game', 'Edit game');
  await other.field('Notes (optional)').fill('Windy');

  await user.switchTo('Goalie B');
  await user.press('Save');
  await expect(other.checkbox('Goalie B')).toBeDisabled();
  await other.press('Save changes');
  await expect(other.text('Windy')).toBeVisible();
  await user.endGame();
  await expect(user.text('Windy')).toBeVisible();
  await expect(user.id('goalie-line')).toHaveText([/^Goalie B.*1\/1/]);
});

test('two tabs recording one game keep every tap', async ({ user, context }) => {
  await user.setUp();
  await user.startGame();
  const other = userOf(await context.newPage());
  await other.page.goto('/');
  await other.press(/^Resume game/);

  await Promise.all([
    user.press(...Array(5).fill('Save')),
    other.press(...Array(5).fill('Goal Against')),
  ]);
  for (const tab of [user, other]) {
    await expect(tab.id('live-saves')).toHaveText('5');
    await expect(tab.id('live-ga')).toHaveText('5');
  }
  await expect.poll(() => storedPlays(user)).toHaveLength(10);
});
