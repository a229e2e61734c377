import { fileUri } from './files';

/** A download leaves no copy with the page. */
export async function forgetShared() {}

export async function shareFile({ name, as }) {
  const link = document.createElement('a');
  link.href = await fileUri(name);
  link.download = as;
  link.click();
}
