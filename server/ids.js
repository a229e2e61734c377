import { v7 } from 'uuid';

// Ids that follow the clock sit side by side in an index, so a write touches few pages.
export const newId = () => v7();
