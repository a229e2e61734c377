import { once } from 'node:events';
import net from 'node:net';

const UPLOAD = 'POST /attachments';

/**
 * A line to the server that can break the next upload, after a `share` of its
 * first bytes or, with a share of 1, once the server has answered.
 */
export async function badLineTo(serverUrl) {
  const { hostname, port } = new URL(serverUrl);
  const sockets = new Set();
  let planned = null;

  const line = net.createServer(phone => {
    const server = net.connect(port, hostname);
    const cut = () => [phone, server].forEach(socket => socket.destroy());
    for (const socket of [phone, server]) {
      sockets.add(socket);
      socket.on('error', cut);
    }
    phone.once('data', first => {
      const fault = first.includes(UPLOAD) ? planned : null;
      function breakLine() {
        fault.onBreak();
        cut();
      }
      if (fault) {
        planned = null;
      }
      if (fault?.share < 1) {
        server.write(first.subarray(0, first.length * fault.share), breakLine);
        return;
      }
      server.write(first);
      phone.pipe(server);
      if (fault) {
        server.once('data', breakLine);
      } else {
        server.pipe(phone);
      }
    });
  });
  await once(line.listen(0, hostname), 'listening');

  return {
    url: `http://${hostname}:${line.address().port}`,
    breakNextUpload(share, onBreak) {
      planned = { share, onBreak };
    },
    close() {
      sockets.forEach(socket => socket.destroy());
      line.close();
    },
  };
}
