import { readDraft, writeDraft } from '../store/drafts';

// Android may kill the app while its camera is open. The app then comes back
// to the same screens, and their drafts bring back the rest.

const DRAFT = 'place';

export const lastPlace = () => readDraft(DRAFT);

export const keepPlace = state => writeDraft(DRAFT, state).catch(() => {});
