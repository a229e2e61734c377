// A bare page that hands the browser twins of src/device to device.test.js.
import { createElement, createRef } from 'react';
import { createRoot } from 'react-dom/client';
import { defaultServerAddress } from '../../../src/config/server';

const twins = import.meta.glob('../../../src/device/*.web.js', { eager: true });
const shared = import.meta.glob('../../../src/device/ids.js', { eager: true });
const root = createRoot(document.getElementById('root'));

window.device = Object.assign(
  { defaultServerAddress },
  ...Object.values({ ...twins, ...shared }),
);
window.heard = [];
window.pad = createRef();

const hear = value => window.heard.push(value);

window.show = (name, props) =>
  root.render(
    createElement(twins[`../../../src/device/${name}.web.js`].default, {
      ref: window.pad,
      onChange: hear,
      onCodes: hear,
      onError: hear,
      ...props,
    }),
  );

document.querySelector('button').onclick = () => {
  window.photo = window.device.takePhoto().catch(error => error.message);
};
