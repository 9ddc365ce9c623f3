import { getDocumentAsync } from 'expo-document-picker';
import { LIMITS, MAX_BACKUP_BYTES, UserError } from '../lacrosse';
import { strings } from '../strings';
import { openPicked } from './files';

/** The text of a file that the user picks, or null when they cancel. */
export async function pickBackupText() {
  // Any type, because Android may mislabel JSON. With base64 on, a browser reads the file at once.
  const { canceled, assets } = await getDocumentAsync({ type: '*/*', base64: false });
  if (canceled || assets.length === 0) return null;
  const file = openPicked(assets[0]);
  try {
    if (file.size > MAX_BACKUP_BYTES) {
      throw new UserError(strings.limits.backupToRead(LIMITS.backupMegabytes));
    }
    return await file.text();
  } finally {
    file.release();
  }
}
