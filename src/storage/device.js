import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { askBeforeClosing } from './askBeforeClosing';
import { createDatabase } from './database';
import { deleteExports, hidesCancel, shareFile, shareText } from './files';
import { oneAtATime } from './oneAtATime';
import { exclusively, onChangeInOtherTab } from './otherTabs';
import { pickBackupText } from './pickBackupText';

/** Everything the app takes from the device, wired in one place so that tests can replace it. */
export function connectDevice() {
  const guarded = oneAtATime();
  return {
    database: createDatabase(AsyncStorage, exclusively),
    files: {
      hidesCancel,
      shareFile: guarded(shareFile),
      shareText: guarded(shareText),
      deleteExports,
      pickBackupText: guarded(pickBackupText),
    },
    newId: randomUUID,
    onChangeInOtherTab,
    askBeforeClosing,
  };
}
