import { photoWrites } from '../../../api/attachments';
import { paths } from '../../../api/http/paths';
import { newId } from '../../../device/ids';
import { knownPosition } from './position';

export { handOverFields } from '../../../../rules/schemas/handOver';

export const HAND_OVER_DEFAULTS = {
  signer: '',
  signature: '',
  photos: [],
  emailAgent: false,
};

/**
 * The writes of a signed hand-over. `command(signed)` gives the write that
 * records it; the signature goes in front of it, and the photos follow.
 */
export function handOverWrites(values, name, command) {
  const { signer, signature, photos, emailAgent } = values;
  const movementId = newId();
  const parent = { parentType: 'movement', parentId: movementId };
  const write = command({ movementId, signer, emailAgent, ...knownPosition() });
  const id = write.id ?? newId();
  const upload = {
    url: paths.attachments(),
    data: { id: newId(), ...parent, kind: 'signature' },
    file: { name: signature, type: 'image/png' },
  };

  return [
    {
      ...write,
      id,
      requests: [upload, ...write.requests],
      needs: [movementId, ...(write.needs ?? [])],
    },
    ...photoWrites(photos, { ...parent, name, partOf: id }),
  ];
}
