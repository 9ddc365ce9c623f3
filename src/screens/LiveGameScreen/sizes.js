/** The usable height that the layout needs. A shorter window scrolls. */
export const LEAST_HEIGHT = 568;

export const SPACE = 6;
export const MARGIN = 8;

/**
 * `figures` and `toast` are the heights of those rows, and `cardSpace` is the room inside and around
 * the last play's card. `percentWidth` fits "100.0%". The rest are font sizes.
 */
export const SIZES = {
  compact: {
    figures: 60,
    toast: 54,
    cardSpace: 2,
    percentWidth: 156,
    percent: 40,
    count: 26,
    score: 26,
    question: 15,
    toastText: 20,
  },
  roomy: {
    figures: 88,
    toast: 64,
    cardSpace: 6,
    percentWidth: 180,
    percent: 50,
    count: 32,
    score: 28,
    question: 17,
    toastText: 23,
  },
};

export const sizeFor = (width, height) => (width >= 360 && height >= 700 ? 'roomy' : 'compact');
