import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { askBeforeClosing } from './askBeforeClosing';
import { createDatabase } from './database';
import { deleteExports, shareFile, shareText } from './files';
import { exclusively, onChangeInOtherTab } from './otherTabs';
import { pickBackupText } from './pickBackupText';

/** A second share sheet or file picker throws, so a call is dropped, as if canceled, while one is open. */
function oneAtATime() {
  let isOpen = false;
  return (open) =>
    async (...args) => {
      if (isOpen) return null;
      isOpen = true;
      try {
        return await open(...args);
      } finally {
        isOpen = false;
      }
    };
}

const guarded = oneAtATime();

/** Everything the app takes from the device, wired in one place so that tests can replace it. */
export const connectDevice = () => ({
  database: createDatabase(AsyncStorage, exclusively),
  files: {
    shareFile: guarded(shareFile),
    shareText: guarded(shareText),
    deleteExports,
    pickBackupText: guarded(pickBackupText),
  },
  newId: randomUUID,
  onChangeInOtherTab,
  askBeforeClosing,
});
