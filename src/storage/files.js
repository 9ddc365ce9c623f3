import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

const exportsFolder = () => new Directory(Paths.cache, 'exports');

/** The share sheet answers alike for a share and a cancel, so only the user knows which it was. */
export const hidesCancel = true;

export async function shareFile({ name, text, mimeType, uti }) {
  const file = new File(exportsFolder(), name);
  file.create({ intermediates: true, overwrite: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType, UTI: uti, dialogTitle: name });
}

/** As the text of a message, since a relative can't read a file in a chat. */
export const shareText = (message) => Share.share({ message });

/** Exports stay in the cache after sharing, because the receiving app may read them later. */
export function deleteExports() {
  const folder = exportsFolder();
  if (folder.exists) folder.delete();
}

/** The document picker's copy of a chosen file. */
export function openPicked(asset) {
  const file = new File(asset.uri);
  return { size: file.size, text: () => file.text(), release: () => file.exists && file.delete() };
}
