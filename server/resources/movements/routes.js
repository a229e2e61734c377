import { movementListSchema } from '../../../rules/schemas/movements.js';
import { resource } from '../../http/resource.js';
import { listMovements } from './operations.js';

export default resource('Movements', {
  'GET /movements': {
    access: 'admin',
    summary: 'The log of movements, latest first',
    description:
      '`from` and `to` are inclusive: ISO times, or whole days by UTC.',
    input: movementListSchema,
    answer: 'MovementList',
    run: listMovements,
  },
});
