const PAUSE_MS = 60;

/** Sends the video's frames to the decoder, one at a time. Returns a function that stops. */
export function watchForCodes(video, { onCodes, onError }) {
  const decoder = new Worker(new URL('./decoder.web.js', import.meta.url), {
    type: 'module',
  });
  let timer;
  let stopped = false;

  function sendNextFrame() {
    if (!stopped) {
      // A video with no frame yet is refused, and asked again.
      timer = setTimeout(
        () =>
          createImageBitmap(video).then(
            frame => decoder.postMessage(frame, [frame]),
            sendNextFrame,
          ),
        PAUSE_MS,
      );
    }
  }

  decoder.onerror = onError;
  decoder.onmessage = ({ data: codes }) => {
    sendNextFrame();
    if (codes.length > 0) {
      onCodes(codes);
    }
  };
  sendNextFrame();

  return () => {
    stopped = true;
    clearTimeout(timer);
    decoder.terminate();
  };
}
