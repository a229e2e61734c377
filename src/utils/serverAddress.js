const ADDRESS =
  /^(https?:\/\/)?([a-z0-9.-]+|\[[0-9a-f:]+\])(:\d{1,5})?(\/[\w./~-]*)?$/i;
const ON_THE_LAN = /^([\d.]+|\[.*|[^.]+|.*\.local)$/i;

/**
 * The API's address from what was typed or pasted, or null. With no scheme,
 * a public name gets https and an address on the local network gets http.
 */
export function readServerAddress(typed) {
  const [, scheme, host, port = '', path = ''] =
    ADDRESS.exec(typed.trim()) ?? [];
  if (!host) {
    return null;
  }
  const assumed = ON_THE_LAN.test(host) ? 'http://' : 'https://';
  const root = path.replace(/(\/app|\/docs)?\/*$/, '');
  return `${scheme ?? assumed}${host}${port}`.toLowerCase() + root;
}

export const withoutScheme = address => address.replace(/^https?:\/\//, '');
