import { said } from '../../../rules/statuses.js';
import { findVisible } from '../../http/scope.js';

export const findParent = (db, user, parentType, id) =>
  findVisible(db, user, `${parentType}s`, id, said(parentType));
