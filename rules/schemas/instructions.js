import { object } from 'yup';
import { COUNTRIES } from '../countries.js';
import { choice, dollars, longText, recordId, text } from './fields.js';
import { listQuery } from './paging.js';

export const MODES = ['air', 'ocean', 'ground'];
export const INSTRUCTION_STATES = ['Open', 'Applied', 'Cancelled'];

const CODES = new Set(COUNTRIES.map(({ code }) => code));

export const instructionSchema = object({
  id: recordId(),
  receiptId: recordId().required('Choose a receipt.'),
  mode: choice(MODES).required('Choose air, ocean or ground.'),
  consignee: text().required("Enter the consignee's name."),
  city: text().required('Enter the destination city.'),
  country: text()
    .uppercase()
    .required('Choose the destination country.')
    .test(
      'country',
      'Give the country as its two-letter code, such as CO for Colombia.',
      code => !code || CODES.has(code),
    ),
  insuranceValue: dollars(),
  notes: longText(),
});

export const instructionListSchema = listQuery({
  receiptId: recordId(),
  state: choice(INSTRUCTION_STATES),
});
