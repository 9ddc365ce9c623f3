import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from './support/fixtures';

const IN_SUNLIGHT = [
  '[data-testid^="live-"]',
  '[aria-label="Save"]',
  '[aria-label="Goal Against"]',
];

/** The contrast of each text under `selector`, as axe measures it on the page. */
async function contrastsIn(page, selector) {
  const { passes, violations } = await new AxeBuilder({ page })
    .include(selector)
    .withRules(['color-contrast'])
    .analyze();
  const texts = [...passes, ...violations].flatMap(({ nodes }) => nodes);
  return texts.map(({ any: [{ data }] }) => data.contrastRatio);
}

for (const colorScheme of ['light', 'dark']) {
  test.describe(colorScheme, () => {
    test.use({ colorScheme });

    test("Live Game's figures and large buttons keep 7:1, and the rest 4.5:1", async ({
      user,
      page,
    }) => {
      await user.setUp();
      await user.startGame();
      // The toast after an Undo does not fade.
      await user.press(...Array(11).fill('Save'), 'Team Goal', 'Clear', 'Undo Clear');
      await expect(user.button('Put back')).toBeVisible();
      for (const [selector, least] of [...IN_SUNLIGHT.map((each) => [each, 7]), ['body', 4.5]]) {
        const contrasts = await contrastsIn(page, selector);
        expect(contrasts.length, selector).toBeGreaterThan(0);
        expect(Math.min(...contrasts), selector).toBeGreaterThanOrEqual(least);
      }
    });
  });
}
