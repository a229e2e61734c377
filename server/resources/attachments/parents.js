import { inWords } from '../../../rules/statuses.js';
import { findVisible } from '../../http/scope.js';

/** "deliveryNote" as it reads inside a sentence. */
export const nounFor = parentType => inWords(parentType).toLowerCase();

export const findParent = (db, user, parentType, id) =>
  findVisible(db, user, `${parentType}s`, id, nounFor(parentType));
