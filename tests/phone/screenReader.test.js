import { describeOn, fillIn, importFile, openApp, tap, tapAll, unfold } from './app';
import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { madeUpBackup } from '../support/madeUpBackup';

const BLANK = "A name is required. It can't be blank.";
const CHECK_FIELDS = 'Check the marked fields above.';

/** What has been announced since this was last called. */
function heard() {
  const { calls } = AccessibilityInfo.announceForAccessibilityWithOptions.mock;
  return calls.splice(0).map(([text]) => text);
}

beforeEach(openApp);

describeOn('ios', 'VoiceOver', () => {
  test("says each error with its field's name, and says so again when a save is refused", async () => {
    await tap('Add goalie');
    await unfold();
    await fillIn('Jersey number (optional)', '100');
    await tap('Save goalie');
    expect(heard()).toEqual([
      `Goalie name: ${BLANK}`,
      'Jersey number (optional): Use a whole number from 0 to 99.',
      CHECK_FIELDS,
    ]);
    await tap('Save goalie');
    expect(heard()).toEqual([CHECK_FIELDS]);
  });

  test('says a passing note, and a warning under a field', async () => {
    await importFile(madeUpBackup(1));
    expect(heard()).toContain('Backup imported.');
    await tapAll('Roster', 'Add goalie');
    await fillIn('Goalie name', 'goalie a');
    expect(heard()).toEqual(['Goalie name: You already have "Goalie A".']);
  });
});

describeOn('android', 'TalkBack', () => {
  test('hears an error once, from its live region', async () => {
    await tapAll('Add team', 'Save team');
    expect(screen.getByText(BLANK)).toHaveProp('accessibilityLiveRegion', 'polite');
    expect(heard()).toEqual([]);
  });
});

test('a phone is told which chip and which option of a sheet is chosen', async () => {
  const labelsOf = (role, state) =>
    screen.getAllByRole(role, state).map(({ props }) => props.accessibilityLabel);
  await importFile(madeUpBackup(0));
  await tapAll('New game', 'Summit');
  await unfold();
  expect(labelsOf('button', { selected: true })).toEqual(['Summit']);
  expect(labelsOf('checkbox', { checked: true })).toEqual(['Goalie A #1']);
  expect(labelsOf('radio', { checked: true })).toEqual(['Quarters', 'Home']);
  await tap(/^Season:/);
  expect(labelsOf('button', { selected: true })).toEqual(['Spring 2026']);
});
