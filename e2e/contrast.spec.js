import { AxeBuilder } from '@axe-core/playwright';
import { EVENT_TYPES } from '../src/lacrosse/stats/eventTypes';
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

/** WCAG's relative luminance of "rgb(r, g, b)". */
function luminance(color) {
  const [red, green, blue] = color
    .match(/\d+/g)
    .map((part) => part / 255)
    .map((part) => (part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrastOf(colors) {
  const [darker, lighter] = colors.map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

for (const colorScheme of ['light', 'dark']) {
  test.describe(colorScheme, () => {
    test.use({ colorScheme });

    test("every play's button has an edge of 3:1 against the page", async ({ user }) => {
      await user.setUp();
      await user.startGame();
      const colorsOf = (button) => {
        let ground = button.parentElement;
        while (getComputedStyle(ground).backgroundColor.endsWith(', 0)'))
          ground = ground.parentElement;
        return [getComputedStyle(button).borderTopColor, getComputedStyle(ground).backgroundColor];
      };
      for (const { label } of Object.values(EVENT_TYPES)) {
        const colors = await user.button(label).evaluate(colorsOf);
        expect(contrastOf(colors), label).toBeGreaterThanOrEqual(3);
      }
    });

    test("a save's toast and a goal's differ by 4.5:1, and so in grayscale too", async ({
      user,
    }) => {
      await user.setUp();
      await user.startGame();
      const fills = [];
      for (const label of ['Save', 'Should-Save Goal']) {
        await user.press(label);
        const toast = user.id('toast').and(user.text(label)).locator('..');
        fills.push(await toast.evaluate((element) => getComputedStyle(element).backgroundColor));
      }
      expect(contrastOf(fills)).toBeGreaterThanOrEqual(4.5);
    });

    test("Live Game's figures and large buttons keep 7:1, and the rest 4.5:1", async ({
      user,
      page,
    }) => {
      await user.setUp();
      await user.startGame();
      // The toast after an Undo does not fade.
      await user.press(...Array(11).fill('Save'), 'Team Goal', 'Clear', 'Undo Clear');
      await expect(user.button('Put back Clear')).toBeVisible();
      for (const [selector, least] of [...IN_SUNLIGHT.map((each) => [each, 7]), ['body', 4.5]]) {
        const contrasts = await contrastsIn(page, selector);
        expect(contrasts.length, selector).toBeGreaterThan(0);
        expect(Math.min(...contrasts), selector).toBeGreaterThanOrEqual(least);
      }
    });
  });
}
