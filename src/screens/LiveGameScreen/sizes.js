/** The usable height that the layout needs. A shorter window scrolls. */
export const LEAST_HEIGHT = 568;

export const SPACE = 6;
export const MARGIN = 8;

export const SIZES = {
  compact: {
    // These are the heights of rows.
    figures: 60,
    toast: 54,
    undo: 48,
    // These are spaces. `percentWidth` fits "100.0%" and leaves room for the cage.
    cardMargin: 0,
    cardPadding: 2,
    offerInset: 4,
    percentWidth: 156,
    // These are font sizes.
    percent: 40,
    count: 26,
    score: 26,
    question: 15,
    toastText: 20,
  },
  roomy: {
    figures: 88,
    toast: 64,
    undo: 52,
    cardMargin: 4,
    cardPadding: 6,
    offerInset: 6,
    percentWidth: 180,
    percent: 50,
    count: 32,
    score: 28,
    question: 17,
    toastText: 23,
  },
};

export const sizeFor = (width, height) => (width >= 360 && height >= 700 ? 'roomy' : 'compact');
