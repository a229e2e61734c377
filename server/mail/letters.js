import { countryName } from '../../rules/countries.js';
import { inDollars, toDollars } from '../../rules/money.js';
import { inWords } from '../../rules/statuses.js';

const MOMENT = {
  year: 'numeric',
  month: 'short',
  day: 'numeric',
  hour: 'numeric',
  minute: '2-digit',
  timeZoneName: 'short',
};

const moment = at => new Date(at).toLocaleString('en-US', MOMENT);

const dollars = cents => (cents ? inDollars(toDollars(cents)) : null);

const cargoFacts = ({ receipt, trackings }) => [
  ['Receipt', receipt.number],
  ['Shipper', receipt.shipperName],
  ['Goods', receipt.description],
  ['Pieces', receipt.pieces],
  ['Weight', `${receipt.weightLb} lb`],
  ['Volume', receipt.volumeCuFt && `${receipt.volumeCuFt} cu ft`],
  ...trackings.map(({ carrier, serial, status }) => [
    'Tracking',
    `${carrier} ${serial}${status === 'Damaged' ? ' (arrived damaged)' : ''}`,
  ]),
];

const signingFacts = ({ signer, at }) => [
  ['Signed by', signer],
  ['When', moment(at)],
];

// By EmailRequest template. Each is given what facts.js gathers.
export const MOVEMENT_LETTERS = {
  received: facts => ({
    subject: `${facts.receipt.number} received at the warehouse`,
    opening: 'Your cargo has arrived at the warehouse.',
    facts: [...cargoFacts(facts), ...signingFacts(facts.movement)],
    closing: 'Open Cargo Tracker to see its photos and tell us how to ship it.',
  }),

  delivered: facts => ({
    subject: `${facts.receipt.number} delivered`,
    opening: 'Your cargo has been delivered.',
    facts: [...cargoFacts(facts), ...signingFacts(facts.movement)],
    closing: 'Open Cargo Tracker to see the signature.',
  }),

  deliveryNote({ note, noteReceipts, movement }) {
    const outcome = movement.toStatus === 'Delivered' ? 'delivered' : 'signed';
    return {
      subject: `Delivery note ${note.number} ${outcome}`,
      opening: `Delivery note ${note.number} has been ${outcome}. It covers these receipts.`,
      facts: [
        ...noteReceipts.map(({ number, description, pieces, weightLb }) => [
          number,
          `${description} (${pieces} ${pieces === 1 ? 'piece' : 'pieces'}, ${weightLb} lb)`,
        ]),
        ...signingFacts({
          at: movement.at,
          signer: movement.signer ?? note.signerName,
        }),
      ],
    };
  },

  instruction: ({ instruction, ...facts }) => ({
    subject: `Shipping instruction for ${facts.receipt.number}`,
    opening: `${instruction.agentName} (${instruction.agentCode}) has given a shipping instruction.`,
    facts: [
      ['Mode', inWords(instruction.mode)],
      ['Consignee', instruction.consignee],
      [
        'Destination',
        `${instruction.city}, ${countryName(instruction.country)}`,
      ],
      ['Insurance value', dollars(instruction.insuranceCents)],
      ['Notes', instruction.notes],
      ...cargoFacts(facts),
    ],
    closing:
      'It replaces any earlier one. The receipt is waiting in Processing.',
  }),
};

export const resetLetter = link => ({
  subject: 'Reset your Cargo Tracker password',
  opening:
    'Open this link to choose a new password. It works once, for 30 minutes.',
  link,
  closing:
    'If you did not ask for it, ignore this email. Your password stays as it is.',
});
