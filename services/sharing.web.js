// A browser has no share sheet for local files, so it downloads them.
export async function shareFile({ uri, fileName }) {
  const link = document.createElement('a');
  link.href = uri;
  link.download = fileName;
  link.click();
}
