// A phone closes an app without asking it. The browser twin of this file does the real work.
export const askBeforeClosing = () => () => {};
