import { fileUri } from './files';

export async function shareFile({ name, as }) {
  const link = document.createElement('a');
  link.href = await fileUri(name);
  link.download = as;
  link.click();
}
