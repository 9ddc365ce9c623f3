/** Has the browser ask before the page closes while `wouldLoseData()`. Returns a way to stop. */
export function askBeforeClosing(wouldLoseData) {
  const onClosing = (event) => wouldLoseData() && event.preventDefault();
  window.addEventListener('beforeunload', onClosing);
  return () => window.removeEventListener('beforeunload', onClosing);
}
