import { TARGET } from '../theme';

// A StatTable's widths are worked out from its text before it is drawn, so that it shows only whole
// columns from its first frame.

export const FONT_SIZES = { label: 14, name: 13, lead: 18, value: 15, detail: 12 };

// About how wide each kind of character is in Roboto Bold, as a share of the font size.
const CHARACTER_WIDTHS = [
  [/[ .,:'ijlI]/, 0.29],
  [/[frt-]/, 0.39],
  [/[mwMW]/, 0.88],
  [/[\da-z]/, 0.575],
  [/–/, 0.64],
  [/[A-Z]/, 0.71],
  [/[!-\u024F]/, 0.75],
  [/[^]/, 1],
];

const widthOf = (text, fontSize) =>
  [...String(text)].reduce(
    (width, character) =>
      width + fontSize * CHARACTER_WIDTHS.find(([kind]) => kind.test(character))[1],
    0,
  );

const widest = (items, measure) => Math.max(0, ...items.map(measure));

/** The narrowest that a label can be when it wraps between words onto a second line. */
function widthOnTwoLines(label) {
  const words = label.split(' ');
  const widthIfWrappedAt = (_, at) =>
    widest([words.slice(0, at), words.slice(at)], (line) =>
      widthOf(line.join(' '), FONT_SIZES.label),
    );
  return Math.min(...words.map(widthIfWrappedAt));
}

export const COLUMN_GAP = 6;
// Where there is room, the columns stand this much further apart.
const AIR = 18;
// A label longer than this may wrap so that the columns can have their air.
const LONG_LABEL = 130;
// One very long word in a name may not widen every column past this.
const WIDEST_FOR_A_NAME = 80;

const nameWidth = (name) => COLUMN_GAP + widthOf(name, FONT_SIZES.name);
const longestWordWidth = (name) => widest(name.replaceAll('-', '- ').split(' '), nameWidth);

const cellWidth = ({ value, detail = '', isLead }) =>
  COLUMN_GAP +
  Math.max(
    widthOf(value, isLead ? FONT_SIZES.lead : FONT_SIZES.value),
    widthOf(detail, FONT_SIZES.detail),
  );

const leastWidthOf = ({ title, cells }) =>
  Math.max(TARGET, widest(cells, cellWidth), Math.min(longestWordWidth(title), WIDEST_FOR_A_NAME));

/**
 * Shares `width` among the row `labels`, the `columns` and an optional `total`, where a column is
 * `{ title, cells }`. `shown` is how many of the columns fit at once. The text grows with the
 * system's `fontScale` for as long as the labels, one column and the total still fit.
 */
export function layOutTable({ width, fontScale, labels, columns, total }) {
  const leastForLabels = widest(labels, widthOnTwoLines);
  const leastForColumn = widest(columns, leastWidthOf);
  const leastForTotal = total ? leastWidthOf(total) : 0;
  const scale = Math.max(
    1,
    Math.min(fontScale, width / (leastForLabels + leastForColumn + leastForTotal)),
  );
  const room = width / scale - leastForTotal;
  const fitting = Math.floor((room - leastForLabels) / leastForColumn);
  const shown = Math.max(1, Math.min(columns.length, fitting));

  // Spare room first puts the labels on one line, and then the names.
  const oneLineLabels = widest(labels, (label) => widthOf(label, FONT_SIZES.label));
  const spare = room - Math.min(oneLineLabels, LONG_LABEL) - shown * leastForColumn;
  const wanted = Math.max(AIR, widest(columns, ({ title }) => nameWidth(title)) - leastForColumn);
  const extra = Math.max(0, Math.min(wanted, spare / (total ? shown + 1 : shown)));
  const forColumn = leastForColumn + extra;
  return {
    scale,
    shown,
    isPaged: shown < columns.length,
    columnWidth: Math.round(forColumn * scale),
    totalWidth: Math.round((leastForTotal + Math.min(extra, AIR)) * scale),
    wrapsBetweenWords: (name) => longestWordWidth(name) <= forColumn,
  };
}
