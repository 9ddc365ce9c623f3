import { resolveObjectURL } from 'node:buffer';
import { askBeforeClosing } from '../../src/storage/askBeforeClosing.web';
import { openPicked, shareFile, shareText } from '../../src/storage/files.web';
import { createQueue } from '../../src/storage/queue';

jest.useFakeTimers();

let channels;
let downloads;

/** As in a browser, a message reaches every other channel of the same name a moment later. */
class Channel {
  constructor(name) {
    this.name = name;
    channels.push(this);
  }
  postMessage(data) {
    const others = channels.filter((other) => other !== this && other.name === this.name);
    others.forEach((other) => setTimeout(() => other.onmessage({ data }), 1));
  }
}

const link = () => ({
  click() {
    downloads.push({ name: this.download, url: this.href });
  },
});

beforeEach(() => {
  [channels, downloads] = [[], []];
  jest.clearAllTimers();
  const inTurn = createQueue();
  const browser = {
    BroadcastChannel: Channel,
    window: new EventTarget(),
    document: { createElement: (tag) => (tag === 'a' ? link() : { click() {} }) },
    navigator: {
      locks: { request: (name, work) => inTurn(work) },
      clipboard: { writeText: jest.fn() },
    },
  };
  for (const [name, value] of Object.entries(browser)) {
    Object.defineProperty(globalThis, name, { value, configurable: true });
  }
});

/** Each tab has its own copy of the module. */
function openTab() {
  let tab;
  jest.isolateModules(() => (tab = require('../../src/storage/otherTabs.web')));
  jest.advanceTimersByTime(10);
  return tab;
}

describe('browser tabs', () => {
  test('a lone tab starts its write at once', async () => {
    const write = jest.fn().mockResolvedValue('written');
    const result = openTab().exclusively(write);
    expect(write).toHaveBeenCalled();
    expect(await result).toBe('written');
  });

  test('two tabs greet each other once, and then fall silent', () => {
    openTab();
    openTab();
    expect(jest.getTimerCount()).toBe(0);
  });

  test.each([
    ['older', 0],
    ['newer', 1],
  ])('the other tab waits until a write by the %s one has reached it', async (_, first) => {
    const tabs = [openTab(), openTab()];
    const done = [];
    tabs[first].exclusively(async () => 'first').then((result) => done.push(result));
    tabs[1 - first].exclusively(async () => 'second').then((result) => done.push(result));
    await jest.advanceTimersByTimeAsync(99);
    expect(done).toEqual(['first']);
    await jest.advanceTimersByTimeAsync(1);
    expect(done).toEqual(['first', 'second']);
  });

  test('a failed write and a refused lock both reach the caller', async () => {
    const [tab] = [openTab(), openTab()];
    const failures = [];
    const note = ({ message }) => failures.push(message);
    tab.exclusively(() => Promise.reject(new Error('Quota'))).catch(note);
    navigator.locks.request = () => Promise.reject(new Error('Insecure'));
    tab.exclusively(async () => {}).catch(note);
    await jest.advanceTimersByTimeAsync(0);
    expect(failures.sort()).toEqual(['Insecure', 'Quota']);
  });

  test("a run of another tab's writes is heard once, and none after listening stops", () => {
    const listener = jest.fn();
    const stop = openTab().onChangeInOtherTab(listener);
    const writeAndWait = (ms) => {
      window.dispatchEvent(new Event('storage'));
      jest.advanceTimersByTime(ms);
    };
    [50, 50, 100].forEach(writeAndWait);
    expect(listener).toHaveBeenCalledTimes(1);
    writeAndWait(50);
    stop();
    writeAndWait(1000);
    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('closing a tab is questioned only while that would lose data', () => {
    const isQuestioned = () =>
      !window.dispatchEvent(new Event('beforeunload', { cancelable: true }));
    let hasUnsavedTaps = false;
    const stop = askBeforeClosing(() => hasUnsavedTaps);
    expect(isQuestioned()).toBe(false);
    hasUnsavedTaps = true;
    expect(isQuestioned()).toBe(true);
    stop();
    expect(isQuestioned()).toBe(false);
  });
});

describe('files in a browser', () => {
  test('an export downloads as UTF-8, and its memory is freed a minute later', async () => {
    await shareFile({ name: 'stats.csv', text: 'Zoë,7', mimeType: 'text/csv' });
    const [{ name, url }] = downloads;
    jest.advanceTimersByTime(59_000);
    const file = resolveObjectURL(url);
    expect([name, file.type]).toEqual(['stats.csv', 'text/csv;charset=utf-8']);
    expect(await file.text()).toBe('Zoë,7');
    jest.advanceTimersByTime(1000);
    expect(resolveObjectURL(url)).toBeUndefined();
  });

  test('a summary goes to the clipboard', () => {
    shareText('Won 9–7');
    expect(navigator.clipboard.writeText).toHaveBeenCalledWith('Won 9–7');
  });

  test('a picked file gives its size and text, and is freed when released', async () => {
    const file = new Blob(['{}']);
    const uri = URL.createObjectURL(file);
    const picked = openPicked({ file, uri });
    expect([picked.size, await picked.text()]).toEqual([2, '{}']);
    picked.release();
    expect(resolveObjectURL(uri)).toBeUndefined();
  });
});
