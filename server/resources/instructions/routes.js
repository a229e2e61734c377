import {
  instructionListSchema,
  instructionSchema,
} from '../../../rules/schemas/instructions.js';
import { resource } from '../../http/resource.js';
import {
  getInstruction,
  giveInstruction,
  listInstructions,
} from './operations.js';

export default resource('Instructions', {
  'GET /instructions': {
    access: 'signedIn',
    summary: 'List shipping instructions, newest first',
    input: instructionListSchema,
    answer: 'InstructionList',
    run: listInstructions,
  },
  'GET /instructions/:id': {
    access: 'signedIn',
    summary: 'Read a shipping instruction',
    answer: 'Instruction',
    run: getInstruction,
  },
  'POST /instructions': {
    access: 'agent',
    summary: 'Say how a receipt is to be shipped',
    description:
      'Only while the receipt is Received or InstructionGiven. Cancels its last instruction and emails the staff. The country is its ISO 3166 two-letter code.',
    input: instructionSchema,
    status: 201,
    answer: 'Instruction',
    run: giveInstruction,
  },
});
