import { expect, test } from './support/fixtures';

/** A finger that lands in the middle of `button`, stays for `holdMs`, moves `slide` up and lifts. */
async function touch(button, { holdMs = 0, slide = 0, ending = 'touchEnd' } = {}) {
  const page = button.page();
  await button.click({ trial: true });
  const box = await button.boundingBox();
  const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
  const devTools = await page.context().newCDPSession(page);
  const send = (type, ...touchPoints) =>
    devTools.send('Input.dispatchTouchEvent', { type, touchPoints });
  await send('touchStart', { x, y });
  await page.waitForTimeout(holdMs);
  for (let moved = 10; moved <= slide; moved += 10) await send('touchMove', { x, y: y - moved });
  await send(ending);
}

test.beforeEach(async ({ user }) => {
  await user.setUp();
  await user.startGame();
});

for (const [name, how, plays] of [
  ['a quick touch records one play', {}, 1],
  ['a held touch records one play', { holdMs: 1500 }, 1],
  ['a touch that smears inside the button records one play', { slide: 40 }, 1],
  ['a touch that slides off the button records nothing', { slide: 200 }, 0],
  ['a touch that the system takes over records nothing', { ending: 'touchCancel' }, 0],
]) {
  test(name, async ({ user }) => {
    await touch(user.button('Save'), how);
    await user.button('Goal Against').tap();
    await expect(user.id('live-ga')).toHaveText('1');
    await expect(user.id('live-saves')).toHaveText(String(plays));
  });
}

test('a touch on Undo takes one play, and none once Undo is disabled', async ({ user }) => {
  await user.press(...Array(22).fill('Save'));
  await touch(user.button('Undo Save'), { holdMs: 1500 });
  await expect(user.id('live-saves')).toHaveText('21');
  for (let undos = 0; undos < 20; undos++) await user.button(/^Undo/).tap({ force: true });
  await expect(user.id('live-saves')).toHaveText('2');
});

test('two fingers that overlap record a play each', async ({ user, page }) => {
  await user.button('Save').click({ trial: true });
  const fingers = [];
  for (const [id, name] of ['Save', 'Clear'].entries()) {
    const { x, y } = await user.button(name).boundingBox();
    fingers.push({ id, x: x + 30, y: y + 30 });
  }
  const devTools = await page.context().newCDPSession(page);
  for (const [type, touchPoints] of [
    ['touchStart', fingers.slice(0, 1)],
    ['touchStart', fingers],
    ['touchEnd', []],
  ]) {
    await devTools.send('Input.dispatchTouchEvent', { type, touchPoints });
  }
  await expect.poll(async () => (await user.latestPlays()).sort()).toEqual(['clear', 'save']);
});

test('the keyboard records a play too', async ({ user }) => {
  await user.button('Save').press('Enter');
  await user.button('Save').press('Space');
  await expect(user.id('live-saves')).toHaveText('2');
});

test('a window too short for the buttons scrolls without recording', async ({ user, page }) => {
  await page.setViewportSize({ width: 360, height: 420 });
  const clear = user.button('Clear');
  await clear.click({ trial: true });
  const before = await clear.boundingBox();
  await touch(clear, { slide: 100 });
  await expect.poll(async () => (await clear.boundingBox()).y).toBeLessThan(before.y);
  await expect(user.button('Undo nothing left')).toBeDisabled();
});
