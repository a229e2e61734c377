import { readText, writeText } from '../../device/files';

// The feed's rows on disk. They are cut into parts by age, so that a change
// rewrites one small file and loading leaves the screen free between files.

const FORMAT = 1;
const ROWS_IN_PART = 1000;

const PLACE_OF = {
  agent: () => 0,
  receipt: ([, number]) => Number(number.slice('WR'.length)),
  tracking: ([, seq]) => seq,
};

/** `onRow(type, id, row)` hears of every row loaded, put or removed. */
export function createCopy(folder, onRow) {
  const parts = new Map();
  const partOfRow = new Map();
  const unsaved = new Set();
  const contents = `${folder}/contents.json`;
  const fileOf = name => `${folder}/${name}.json`;

  function hold(type, row) {
    const name = `${type}-${Math.floor(PLACE_OF[type](row) / ROWS_IN_PART)}`;
    if (!parts.has(name)) {
      parts.set(name, { name, type, rows: new Map() });
    }
    const part = parts.get(name);
    part.rows.set(row[0], row);
    partOfRow.set(row[0], part);
    onRow(type, row[0], row);
    return part;
  }

  function remove(id) {
    const part = partOfRow.get(id);
    if (part) {
      part.rows.delete(id);
      partOfRow.delete(id);
      unsaved.add(part);
      onRow(part.type, id);
    }
  }

  /** Gives the `mark` that was saved with the rows. It throws if they are not whole. */
  async function load() {
    const { format, names, mark } = JSON.parse(await readText(contents));
    if (format !== FORMAT) {
      throw new Error('The copy was saved in another format.');
    }
    for (const name of names) {
      const { type, rows } = JSON.parse(await readText(fileOf(name)));
      rows.forEach(row => hold(type, row));
    }
    return mark;
  }

  /** The contents go last: after a kill, the feed repeats from the older mark. */
  async function save(mark, signal) {
    for (const part of unsaved) {
      const { name, type } = part;
      const rows = [...part.rows.values()].sort(
        (a, b) => PLACE_OF[type](a) - PLACE_OF[type](b),
      );
      if (!signal.aborted) {
        await writeText(fileOf(name), JSON.stringify({ type, rows }));
        unsaved.delete(part);
      }
    }
    const names = [...parts.values()]
      .filter(part => part.rows.size)
      .map(part => part.name)
      .sort((a, b) => a.length - b.length || (a < b ? -1 : 1));
    if (!signal.aborted) {
      await writeText(
        contents,
        JSON.stringify({ format: FORMAT, names, mark }),
      );
    }
  }

  return {
    load,
    save,
    remove,
    put: (type, row) => unsaved.add(hold(type, row)),
  };
}
