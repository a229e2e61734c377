/** Text as a search sees it: "peru" finds "Perú". */
const folded = text =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .trim()
    .toLowerCase();

export const mentions = (texts, search) =>
  folded(texts.join(' ')).includes(folded(search));
