const HEADER_BYTES = 54;

function writeHeader(bytes, width, height) {
  const header = new DataView(bytes.buffer);
  header.setUint16(0, 0x424d); // "BM"
  header.setUint32(2, bytes.length, true);
  header.setUint32(10, HEADER_BYTES, true);
  header.setUint32(14, 40, true); // the plainest kind of info block
  header.setInt32(18, width, true);
  header.setInt32(22, height, true);
  header.setUint16(26, 1, true); // planes
  header.setUint16(28, 24, true); // bits a pixel
}

/**
 * Lays RGBA pixels on white, as a BMP file. Both platforms read that format, and
 * it needs no compression, which would take Hermes many seconds.
 */
export function bitmapOnWhite({ width, height, pixels }) {
  const rowBytes = Math.ceil((width * 3) / 4) * 4;
  const bytes = new Uint8Array(HEADER_BYTES + rowBytes * height);
  writeHeader(bytes, width, height);

  // Rows run from the bottom up, and colours from blue to red.
  for (let y = 0, from = 0; y < height; y++) {
    let to = HEADER_BYTES + (height - 1 - y) * rowBytes;
    for (let x = 0; x < width; x++, from += 4) {
      const opacity = pixels[from + 3] / 255;
      for (let channel = 2; channel >= 0; channel--) {
        bytes[to++] = 255 - (255 - pixels[from + channel]) * opacity;
      }
    }
  }
  return bytes;
}
