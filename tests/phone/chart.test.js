import { openApp, pickFile, settle, tap, tapAll } from './app';
import { readFileSync } from 'node:fs';
import { TextDecoder } from 'node:util';
import '@shopify/react-native-skia/jestSetup';
import { fireEvent, screen } from '@testing-library/react-native';
import loadCanvasKit from 'canvaskit-wasm/bin/full/canvaskit';

import { madeUpBackup } from '../support/madeUpBackup';

const ROBOTO = 'node_modules/@expo-google-fonts/roboto/400Regular/Roboto_400Regular.ttf';

// The real chart library on Skia's own stand-in, which keeps the shapes and draws nothing.
beforeAll(async () => {
  // Expo's decoder lacks the UTF-16 that the stand-in's engine asks for.
  global.TextDecoder = TextDecoder;
  global.CanvasKit = await loadCanvasKit();
  // The stand-in's own font has no widths, and the chart leaves out a date that has none.
  const skia = require('@shopify/react-native-skia');
  const file = readFileSync(ROBOTO);
  const data = skia.Skia.Data.fromBytes(new Uint8Array(file));
  const font = skia.Skia.Font(skia.Skia.Typeface.MakeFreeTypeFaceFromData(data), 12);
  jest.spyOn(skia, 'useFont').mockReturnValue(font);
});

const shapes = (kind) => screen.UNSAFE_queryAllByType(`sk${kind}`);
const isDashed = (line) => line.findAllByType('skDashPathEffect').length > 0;

/** The value at height `y`, read from the axis as a person would. */
function valueAt(y) {
  const marks = shapes('Text').filter(({ props }) => props.text.endsWith('%'));
  const rules = shapes('Line').filter((line) => !isDashed(line));
  const [low, high] = [0, 1].map((index) => ({
    value: parseFloat(marks[index].props.text),
    y: rules[index].props.p1.y,
  }));
  return low.value + ((y - low.y) / (high.y - low.y)) * (high.value - low.value);
}

const WIDTH = 300;
const MOVE = 0;

async function openChart(backup) {
  await openApp();
  await pickFile(JSON.stringify(backup));
  await tapAll('Import', 'Trends');
  const [frame] = screen.getByLabelText(/line chart/).findAll(({ props }) => props.onLayout);
  fireEvent(frame, 'layout', { nativeEvent: { layout: { width: WIDTH, height: 210 } } });
  await settle();
}

/** `count` games of one goalie, the last of them on `lastDay`. */
function seasonEnding(count, lastDay) {
  const backup = madeUpBackup(count, 1, { goalieCount: 1 });
  backup.games.at(-1).startedAt = `${lastDay}T12:00:00Z`;
  return backup;
}

const axisTexts = () => shapes('Text').map(({ props }) => props.text);

test.each([2, 6, 9, 12, 20, 61])('all %i games are drawn inside the chart', async (count) => {
  await openChart(seasonEnding(count, '2026-07-04'));
  // Each dot is a circle in one path, and begins with a move to its rim.
  const dots = shapes('Path')
    .at(-1)
    .props.path.toCmds()
    .filter(([verb]) => verb === MOVE);
  const { p1, p2 } = shapes('Line').find(isDashed).props;
  expect(dots.filter(([, x]) => x > p1.x && x < p2.x)).toHaveLength(count);
  expect(axisTexts()).toContain('Jul 4');
});

test('dates carry the year when the games span more than one', async () => {
  await openChart(seasonEnding(7, '2027-03-06'));
  expect(axisTexts()).toEqual(expect.arrayContaining(['3/7/26', '3/6/27']));
});

test('the dashed line is at the benchmark, for metrics that have one', async () => {
  await openChart(madeUpBackup(4));

  expect(shapes('Path')).not.toEqual([]);
  const [dashed] = shapes('Line').filter(isDashed);
  expect(valueAt(dashed.props.p1.y)).toBeCloseTo(55);
  await tap('Saves');
  expect(shapes('Line').filter(isDashed)).toEqual([]);
});
