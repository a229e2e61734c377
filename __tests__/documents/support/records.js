import sharp from 'sharp';
import { samplePhoto } from '../../support/samplePictures';

export const addReceipt = (server, agent) =>
  server.admin.post('/receipts', {
    agentId: agent.id,
    shipperName: 'Sample Shipper',
    description: 'Sample goods',
    pieces: 1,
    weightLb: 5,
  });

export const documentsOf = async (server, receipt) =>
  (await server.admin.get(`/receipts/${receipt.id}`)).attachments;

/** The server's copy of a picture: its bytes, and what sharp reads from them. */
export async function storedCopy(server, { id }) {
  const response = await fetch(`${server.url}/attachments/${id}/file`, {
    headers: { Authorization: `Bearer ${server.admin.token}` },
  });
  const bytes = Buffer.from(await response.arrayBuffer());
  return { ...(await sharp(bytes).metadata()), bytes };
}

/** Tests give each page a width of its own, to tell them apart on the server. */
export const widthsOf = (server, attachments) =>
  Promise.all(
    attachments.map(async page => (await storedCopy(server, page)).width),
  );

/** Attaches a picture from another phone. The global FormData is React Native's. */
export async function attachAs(server, { token }, receipt, picture) {
  const fields = {
    parentType: 'receipt',
    parentId: receipt.id,
    kind: 'document',
  };
  const part = name =>
    `--cut\r\nContent-Disposition: form-data; name="${name}"`;
  const head = Object.entries(fields)
    .map(([name, value]) => `${part(name)}\r\n\r\n${value}\r\n`)
    .join('');
  const response = await fetch(`${server.url}/attachments`, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${token}`,
      'Content-Type': 'multipart/form-data; boundary=cut',
    },
    body: Buffer.concat([
      Buffer.from(`${head}${part('file')}; filename="page.jpg"\r\n\r\n`),
      picture ?? (await samplePhoto({ width: 100, height: 400 })),
      Buffer.from('\r\n--cut--\r\n'),
    ]),
  });
  expect(response.status).toBe(201);
  return response.json();
}

export async function deleteAs(server, { token }, { id }) {
  const response = await fetch(`${server.url}/attachments/${id}`, {
    method: 'DELETE',
    headers: { Authorization: `Bearer ${token}` },
  });
  expect(response.status).toBe(204);
}

/** A Letter page of 9-point print at `dpi`, as a picture for sharp to finish. */
export function printedPage(dpi) {
  const lines = Array.from(
    { length: 45 },
    (_, line) =>
      `<text x="50" y="${80 + line * 14}">Sample goods, carton of ${line}, origin US, not for resale, HS 8708.${line}, 12.50 each</text>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${8.5 * dpi}" height="${11 * dpi}" viewBox="0 0 612 792" font-size="9" font-family="sans-serif">
    <rect width="612" height="792" fill="white"/>${lines.join('')}</svg>`;
  return sharp(Buffer.from(svg));
}
