const NAME = 'goalie-tracker';
// A write reaches other tabs' localStorage a moment late, so the lock outlasts the write.
const SETTLE_MS = 100;

// A lone tab skips the lock, so that a tap is stored before the page can be closed.
let hasCompany = false;
const channel = new BroadcastChannel(NAME);
channel.onmessage = ({ data }) => {
  hasCompany = true;
  if (data === 'hello') channel.postMessage('welcome');
};
channel.postMessage('hello');

/** Runs a task while no other tab of the app runs one. */
export function exclusively(task) {
  if (!hasCompany) return task();
  return new Promise((resolve, reject) => {
    navigator.locks
      .request(NAME, async () => {
        await task().then(resolve, reject);
        await new Promise((settled) => setTimeout(settled, SETTLE_MS));
      })
      .catch(reject);
  });
}

/** Calls `listener` once after each run of writes by another tab. Returns a way to stop. */
export function onChangeInOtherTab(listener) {
  let timer;
  const onStorage = () => {
    clearTimeout(timer);
    timer = setTimeout(listener, SETTLE_MS);
  };
  window.addEventListener('storage', onStorage);
  return () => {
    clearTimeout(timer);
    window.removeEventListener('storage', onStorage);
  };
}
