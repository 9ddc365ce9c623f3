import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { createDatabase } from './database';
import { deleteExports, shareFile } from './files';
import { exclusively, onChangeInOtherTab } from './otherTabs';
import { pickBackupText } from './pickBackupText';

/** Everything the app takes from the device, wired in one place so that tests can replace it. */
export const connectDevice = () => ({
  database: createDatabase(AsyncStorage, exclusively),
  files: { shareFile, deleteExports, pickBackupText },
  newId: randomUUID,
  onChangeInOtherTab,
});
