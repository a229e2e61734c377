import { useEffect, useMemo, useState } from 'react';
import { lookUp } from '../../rules/lookup/lookUp';
import { MAX_SCAN_LENGTH, readSerial } from '../../rules/serials/readSerial';
import { keepFile, removeFile } from '../device/files';
import { shrinkPicture } from '../device/pictures';
import { cacheFile } from '../store/cacheFolder';
import { isOffline, useOffline } from '../store/connection';
import { usePhoneChanges } from '../store/lookup/hooks';
import { phoneCatalogue, useLookupIndex } from '../store/lookup/state';
import { get } from './http/client';
import { paths } from './http/paths';
import { PASSING, useScreenQuery } from './cache/queries';
import { upload } from './http/upload';

/** How long a scan that the phone can answer waits for the server's fresher word. */
const PATIENCE_MS = 800;

const askPhone = async (value, symbology) => ({
  ...(await lookUp(value, phoneCatalogue().index, { symbology })),
  value,
  fromPhone: true,
  asOf: useLookupIndex.getState().asOf,
});

const askServer = (value, symbology) =>
  get(paths.lookup(), { value, symbology });

const isExact = match => match.how === 'exact';

/** The server's answer, corrected by the work that it has not been sent yet. */
function withQueued(server, phone) {
  const queued = phone.matches.filter(({ record }) => record.waiting);
  const twin = (matches, { record }) =>
    matches.find(other => other.record.id === record.id);
  const matches = [
    ...queued.filter(match => !twin(server.matches, match)),
    ...server.matches.map(match => twin(queued, match) ?? match),
  ];
  return {
    ...server,
    value: phone.value,
    matches: queued.some(isExact) ? matches.filter(isExact) : matches,
  };
}

/** `{ matches, reading }` from the server or, with `fromPhone` and `asOf`, from the phone. */
async function lookUpNow(value, symbology) {
  const phone = await askPhone(value, symbology);
  if (isOffline() || value.length > MAX_SCAN_LENGTH) {
    return phone;
  }
  return new Promise(resolve => {
    const timer =
      phone.matches.some(isExact) && setTimeout(resolve, PATIENCE_MS, phone);
    askServer(value, symbology)
      .then(
        server => resolve(withQueued(server, phone)),
        () => resolve(phone),
      )
      .finally(() => clearTimeout(timer));
  });
}

/** Looks up a scan, or a typed `{ value }`. A box may be on file by its second number only. */
export async function lookUpScan({ value, symbology, alsoSerials = [] }) {
  const answer = await lookUpNow(value, symbology);
  const second = alsoSerials.find(serial => !readSerial(serial).shared);
  if (!second || answer.matches.some(isExact)) {
    return answer;
  }
  const other = await lookUpNow(second);
  return other.matches.some(isExact) ? other : answer;
}

/**
 * The cargo that a scan or a typed `{ value }` stands for. `receipt` is the
 * one named, or the one that the `tracking` is on; `miss` says why there is none.
 */
export async function identifyCargo(scan) {
  const { matches, fromPhone } = await lookUpScan(scan);
  const exact = matches.filter(isExact);
  if (!exact.length) {
    return { miss: fromPhone ? 'Not on this phone' : 'Not found' };
  }
  const [{ type, record }] = exact;
  if (type === 'receipt') {
    return { receipt: record };
  }
  if (exact.some(other => other.record.receiptId !== record.receiptId)) {
    return { miss: 'Several boxes have this number' };
  }
  if (!record.receipt) {
    return { tracking: record, miss: 'Not on a receipt yet' };
  }
  const whole = phoneCatalogue().find('receipt', record.receiptId);
  const receipt = whole?.waiting
    ? whole
    : { ...whole, ...record.receipt, agentId: record.receipt.agent?.id };
  return { tracking: record, receipt };
}

/**
 * Results for text as it is typed. The phone answers at once and the server
 * replaces that; each answer is tied to its text, so a slow one replaces nothing.
 */
export function useLookup(value) {
  const offline = useOffline();
  const changes = usePhoneChanges();
  const [phone, setPhone] = useState(null);
  const asking = Boolean(value) && value.length <= MAX_SCAN_LENGTH && !offline;
  const server = useScreenQuery({
    queryKey: ['lookup', asking && value],
    queryFn: () => askServer(value),
    enabled: asking,
    ...PASSING,
  });

  useEffect(() => {
    let current = true;
    askPhone(value).then(answer => current && setPhone(answer));
    return () => {
      current = false;
    };
  }, [value, changes]);

  const answered =
    asking && !server.error && phone?.value === value && server.data;
  const pending = asking && !server.error;
  return useMemo(
    () =>
      answered ? withQueued(answered, phone) : phone && { ...phone, pending },
    [answered, phone, pending],
  );
}

/** The barcodes of each box in a picture. Only the server can read them. */
export async function barcodesInPicture(uri) {
  const name = cacheFile('barcode.jpg');
  await keepFile(name, (await shrinkPicture(uri)).uri);
  try {
    const { boxes } = await upload({
      url: paths.lookup('photo'),
      file: { name, type: 'image/jpeg' },
    });
    return boxes;
  } finally {
    await removeFile(name);
  }
}
