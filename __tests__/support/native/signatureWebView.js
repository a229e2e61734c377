// The web view under react-native-signature-canvas; the library itself runs for real.
import sharp from 'sharp';
import { state } from './state';

async function drawStrokes(strokes) {
  const lines = strokes.map(
    ({ points }) =>
      `<polyline points="${points.map(({ x, y }) => `${x},${y}`).join(' ')}"/>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1080" height="600" viewBox="0 0 360 200"
    fill="none" stroke="black" stroke-width="3">${lines.join('')}</svg>`;
  const png = await sharp(Buffer.from(svg)).png().toBuffer();
  return `data:image/png;base64,${png.toString('base64')}`;
}

function openPad(currentProps) {
  let strokes = [];
  let picture;
  const post = data =>
    Promise.resolve().then(() =>
      currentProps().onMessage({ nativeEvent: { data } }),
    );
  const commands = {
    getData: () => post(JSON.stringify(strokes)),
    readSignature: () => post(strokes.length > 0 ? picture : 'EMPTY'),
    clearSignature() {
      strokes = [];
      post('CLEAR');
    },
  };
  return {
    injectJavaScript: script => commands[script.match(/^\w+/)[0]](),
    async draw(points) {
      strokes.push({ points });
      picture = await drawStrokes(strokes);
      await post('END');
    },
    load() {
      strokes = [];
      currentProps().onLoadEnd();
    },
  };
}

/** Takes React as an argument, so that it follows a reloaded app. */
export function signatureWebView(React) {
  function WebView({ ref, ...props }) {
    const latest = React.useRef();
    latest.current = props;
    const [pad] = React.useState(() => openPad(() => latest.current));
    React.useImperativeHandle(ref, () => pad);
    React.useEffect(() => {
      state.pad = pad;
      pad.load();
      return () => {
        state.pad = state.pad === pad ? null : state.pad;
      };
    }, [pad, props.source]);
    return React.createElement('WebView');
  }
  return { WebView };
}
