// These run under both presets, because Live Game reads touches differently on Android.
import { prepareGame, settle, tap, tapAll, wait } from './app';
import { screen } from '@testing-library/react-native';
import { touch } from './touching';

const figure = (name) => screen.getByTestId(`live-${name}`);

beforeEach(prepareGame);

test('a double tap on Start game records nothing, however late the app hears of it', async () => {
  touch('Start game', { at: 0 });
  await wait(3000);
  touch('Goal Against', { at: 200 });
  await settle();
  expect(figure('ga')).toHaveTextContent('0');
});

test('after Period +, only a touch within 400 ms and 40 points does nothing', async () => {
  await tap('Start game');
  for (const [how, period] of [
    [{ at: 0 }, 'Q2'],
    [{ at: 450, x: 140 }, 'Q2'],
    [{ at: 510 }, 'Q3'],
    [{ at: 600, x: 141 }, 'Q4'],
  ]) {
    touch('Period +', how);
    await wait(60);
    expect(figure('period')).toHaveTextContent(period);
  }
});

test('the second half reaches neither a sheet that opened nor the play under one that closed', async () => {
  await tap('Start game');
  touch('All plays', { at: 0 });
  await settle();
  touch('Close', { at: 150 });
  await settle();
  touch('Close', { at: 2000 });
  await settle();
  touch('Save', { at: 2150 });
  await settle();
  expect(figure('saves')).toHaveTextContent('0');
});

test('a double tap on a play records two, and one on Same save does not bring it back', async () => {
  await tap('Start game');
  touch('Save', { at: 0 });
  touch('Save', { at: 100 });
  await settle();
  expect(figure('saves')).toHaveTextContent('2');
  touch('Same save', { at: 2000 });
  await settle();
  touch('Count both', { at: 2100 });
  await settle();
  expect(figure('saves')).toHaveTextContent('1');
});

test('Put back takes quick taps, and one too many does not reach Where?', async () => {
  await tapAll('Start game', 'Save', 'Clear', 'Undo Clear', 'Undo Save');
  for (const [index, label] of ['Put back Save', 'Put back Clear', 'Where?'].entries()) {
    touch(label, { at: 150 * index });
    await settle();
  }
  expect(figure('saves')).toHaveTextContent('1');
  expect(screen.queryByLabelText('Skip')).toBeNull();
});
