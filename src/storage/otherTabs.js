// A phone runs one copy of the app. The browser twin of this file does the real work.
export const exclusively = (task) => task();

export const onChangeInOtherTab = () => () => {};
