import { backUp, expectText, fillIn, openApp, settle, tap, tapAll, unfold } from './app';
import { fireEvent, screen } from '@testing-library/react-native';

const focusedField = () =>
  screen.queryAllByLabelText(/./).find((element) => element.props.autoFocus);
const fieldsInView = () => screen.queryAllByTestId('text-input-outlined');

async function type(text) {
  fireEvent.changeText(focusedField(), text);
  await settle();
}

async function pressKey(times = 1) {
  const field = focusedField();
  for (let press = 0; press < times; press += 1) fireEvent(field, 'submitEditing');
  await settle();
}

beforeEach(openApp);

test('the first save on a new phone takes three names and five taps', async () => {
  let taps = 0;
  const counted = (done) => done.then(() => (taps += 1));
  await counted(tap('Add team'));
  for (const name of ['Riverside', 'Sam', 'Hilltop']) {
    expect(fieldsInView()).toHaveLength(1);
    await type(name);
    await counted(pressKey());
  }
  await counted(tap('Save'));

  expect(screen.getByTestId('live-saves')).toHaveTextContent('1');
  expect(screen.getByTestId('live-goalie')).toHaveTextContent(/Sam/);
  expect(taps).toBe(5);
  await tap('Leave');
  expectText('Resume game');
});

test("a double press of the keyboard's key saves once, and leaves the next form alone", async () => {
  await tap('Add team');
  for (const name of ['Riverside', 'Sam', 'Hilltop']) {
    await pressKey();
    expect(screen.queryByText(/A name is required/)).toBeNull();
    await type(name);
    await pressKey(2);
  }
  await tap('Leave');
  const { teams, goalies, games } = await backUp();
  expect([teams.length, goalies.length, games.length]).toEqual([2, 1, 1]);
});

test('starting with the goalie leads to the team, and Back keeps what was saved', async () => {
  await tap('Add goalie');
  await type('Sam');
  await tap('Save goalie');
  expectText('New team');
  await tap('Back');
  expect(screen.queryByLabelText('Add goalie')).toBeNull();
  expect(screen.getByLabelText('New game')).toBeDisabled();

  await tap('Add team');
  await type('Riverside');
  await tap('Save team');
  expect(screen.getByLabelText('Sam')).toBeChecked();
  await tap('Back');
  expect(screen.getByLabelText('New game')).toBeEnabled();
});

test("Roster's forms return to Roster, and its button decides whose team is added", async () => {
  await tap('Roster');
  for (const [button, name] of [
    ['Add team', 'Riverside'],
    ['Add opponent', 'Summit'],
    ['Add goalie', 'Sam'],
  ]) {
    await tap(button);
    await type(name);
    await pressKey();
    expect(screen.getByLabelText(`More for ${name}`)).toBeOnTheScreen();
  }
  await tap('Home');
  expect((await backUp()).teams).toMatchObject([
    { name: 'Riverside', kind: 'own' },
    { name: 'Summit', kind: 'opponent' },
  ]);
});

describe('the optional fields', () => {
  const JERSEY = 'Jersey number (optional)';
  beforeEach(async () => {
    await tapAll('Roster', 'Add goalie');
    await type('Sam');
    await unfold();
  });

  test('show their values when folded, are saved, and are in view for an edit', async () => {
    await fillIn(JERSEY, '30');
    await tapAll('Left', /^More options/);
    expect(screen.queryByLabelText(JERSEY)).toBeNull();
    expectText('#30 · Left-handed');
    await tapAll('Save goalie', 'More for Sam #30', 'Edit');
    expect(screen.getByLabelText('Left')).toBeChecked();
    expect(focusedField()).toBeUndefined();
  });

  test('unfold for an error, and stay open when it is corrected', async () => {
    await fillIn(JERSEY, '100');
    await tapAll(/^More options/, 'Save goalie');
    expectText('Use a whole number from 0 to 99.');
    await fillIn(JERSEY, '10');
    expect(screen.queryByText('Use a whole number from 0 to 99.')).toBeNull();
    expect(screen.getByLabelText(JERSEY)).toHaveDisplayValue('10');
  });

  test('are not lost without a question, even when folded', async () => {
    await type('');
    await fillIn(JERSEY, '30');
    await tapAll(/^More options/, 'Back');
    expectText('Discard your changes?');
  });
});
