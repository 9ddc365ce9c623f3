const DOWNLOAD_GRACE_MS = 60_000;

/** A download starts without a sheet that could be canceled. */
export const hidesCancel = false;

export async function shareFile({ name, text, mimeType }) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: `${mimeType};charset=utf-8` }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_GRACE_MS);
}

export const shareText = (text) => navigator.clipboard.writeText(text);

// A download is the user's own file; the app keeps no copy to delete.
export function deleteExports() {}

export const openPicked = ({ file, uri }) => ({
  size: file.size,
  text: () => file.text(),
  release: () => URL.revokeObjectURL(uri),
});
