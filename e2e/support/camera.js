import bwip from 'bwip-js';
import sharp from 'sharp';

const FRAME = { width: 1080, height: 1080 };

const drawBarcode = ({ value, format = 'code128', ...options }) =>
  bwip.toBuffer({
    bcid: format,
    text: value,
    scale: 2,
    ...(/128|39|ean|upc/.test(format) ? { height: 25 } : { scale: 4 }),
    ...options,
  });

/** A picture of a label with these barcodes, top to bottom: text, or { value, format }. */
export async function drawLabel(barcodes) {
  const rowHeight = FRAME.height / barcodes.length;
  const layers = await Promise.all(
    barcodes.map(async (barcode, row) => {
      const input = await drawBarcode(
        typeof barcode === 'string' ? { value: barcode } : barcode,
      );
      const { width, height } = await sharp(input).metadata();
      return {
        input,
        left: Math.round((FRAME.width - width) / 2),
        top: Math.round(rowHeight * (row + 0.5) - height / 2),
      };
    }),
  );
  return sharp({ create: { ...FRAME, channels: 3, background: '#f4f1ea' } })
    .composite(layers)
    .png()
    .toBuffer();
}

// Runs in the page. Chromium's own fake camera plays one file for the browser's whole life,
// so it is asked only for permission, and the frames come from a canvas.
function replaceCameraFrames(frameSize) {
  if (!navigator.mediaDevices) {
    return;
  }
  const canvas = Object.assign(document.createElement('canvas'), frameSize);
  const context = canvas.getContext('2d');
  const open = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);

  window.refreshCameraView = async () => {
    const picture = new Image();
    picture.src = await window.currentCameraView();
    await picture.decode();
    context.drawImage(picture, 0, 0);
  };
  navigator.mediaDevices.getUserMedia = async () => {
    (await open({ video: true })).getTracks().forEach(track => track.stop());
    await window.refreshCameraView();
    const stream = canvas.captureStream();
    // A canvas sends a frame only when it is drawn on.
    const timer = setInterval(
      () =>
        stream.active ? context.drawImage(canvas, 0, 0) : clearInterval(timer),
      100,
    );
    return stream;
  };
}

/** Gives the page a camera, and returns the function that holds a label before it. */
export async function installCamera(page) {
  let view = await drawLabel([]);
  await page.exposeFunction(
    'currentCameraView',
    () => `data:image/png;base64,${view.toString('base64')}`,
  );
  await page.addInitScript(replaceCameraFrames, FRAME);

  return async (...barcodes) => {
    view = await drawLabel(barcodes);
    await page.evaluate(() => window.refreshCameraView());
  };
}
