// The steps of the tour that are more than a tap on a button.
import { samplePage } from '../../server/samples/pictures.js';
import { button, fill, scrollTo, see, tap } from '../support/steps.js';

export const typing = fields => phone => fill(phone, fields);

export const searching = text => typing({ 'Receipt or tracking number': text });

export const choosing = (name, role) => phone => tap(phone, name, role);

export const scanning =
  (...barcodes) =>
  async phone => {
    for (const barcode of barcodes) {
      await phone.showBarcodes(barcode);
      await see(phone, barcode);
    }
  };

export const lookingAway = phone => phone.showBarcodes();

export const photographing = name => async phone =>
  phone.givePhoto(button(phone, name), await samplePage());

/** Taps a record that lies too far down its list to be mounted at first. */
export const farDown = name => [phone => scrollTo(phone, name), name];
