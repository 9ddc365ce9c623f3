import { TARGET } from '../../theme';

/** The usable height that the layout needs. */
export const LEAST_HEIGHT = 568;

export const SPACE = 6;
export const MARGIN = 8;
export const NAME_LINE = 18;
export const HEADER_PADDING = { top: 2, bottom: 4 };

// The figures, the toast and Undo's row share three columns. The cage opens over the middle one,
// which holds no button.
export const SIZES = {
  compact: { figures: 52, percent: 33, count: 22, toast: 52, toastText: 20, left: 104, right: 80 },
  roomy: { figures: 68, percent: 44, count: 28, toast: 72, toastText: 26, left: 120, right: 90 },
};

export const sizeFor = (width, height) => (width >= 385 && height >= 700 ? 'roomy' : 'compact');

/** Where the cage lies, measured from under the status bar. */
export const cageBox = ({ figures, toast, left, right }) => ({
  top: HEADER_PADDING.top + TARGET + NAME_LINE,
  left: MARGIN + left + 4,
  right: MARGIN + right + 4,
  height: figures + HEADER_PADDING.bottom + SPACE + toast + SPACE + TARGET,
});
