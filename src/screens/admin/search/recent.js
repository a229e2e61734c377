import { readDraft, useDraft, writeDraft } from '../../../store/drafts';

const DRAFT = 'recent lookups';
const MOST_KEPT = 10;

export const useRecentLookups = () => useDraft(DRAFT) ?? [];

export const keepLookups = lookups =>
  writeDraft(DRAFT, lookups.slice(0, MOST_KEPT)).catch(() => {});

export const rememberLookup = (type, { id, serial, number, tempCode }) =>
  keepLookups([
    { type, record: { id, serial, number, tempCode } },
    ...(readDraft(DRAFT) ?? []).filter(({ record }) => record.id !== id),
  ]);
