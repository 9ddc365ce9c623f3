import { openApp, pickFile, settle, tap, tapAll } from './app';
import { TextDecoder } from 'node:util';
import '@shopify/react-native-skia/jestSetup';
import { fireEvent, screen } from '@testing-library/react-native';
import loadCanvasKit from 'canvaskit-wasm/bin/full/canvaskit';
import { madeUpBackup } from '../support/madeUpBackup';

// The real chart library on Skia's own stand-in, which keeps the shapes and draws nothing.
beforeAll(async () => {
  // Expo's decoder lacks the UTF-16 that the stand-in's engine asks for.
  global.TextDecoder = TextDecoder;
  global.CanvasKit = await loadCanvasKit();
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

test('the phone chart puts its dashed line at the benchmark, for metrics that have one', async () => {
  await openApp();
  await pickFile(JSON.stringify(madeUpBackup(4)));
  await tapAll('Import', 'Trends');
  const [frame] = screen.getByLabelText(/line chart/).findAll(({ props }) => props.onLayout);
  fireEvent(frame, 'layout', { nativeEvent: { layout: { width: 300, height: 210 } } });
  await settle();

  expect(shapes('Path')).not.toEqual([]);
  const [dashed] = shapes('Line').filter(isDashed);
  expect(valueAt(dashed.props.p1.y)).toBeCloseTo(55);
  await tap('Saves');
  expect(shapes('Line').filter(isDashed)).toEqual([]);
});
