import Database from 'better-sqlite3';

const BUSY_TIMEOUT_MS = 5000;
const CACHED_STATEMENTS = 500;

const camelCased = name =>
  name.replace(/_([a-z])/g, (match, letter) => letter.toUpperCase());

// A statement as a function from parameters to rows. Naming the columns here
// costs less than better-sqlite3's objects and Kysely's renaming of them.
function runnerOf(statement) {
  if (!statement.reader) {
    return parameters => {
      statement.run(parameters);
      return [];
    };
  }
  const names = statement.columns().map(({ name }) => camelCased(name));
  const named = values => {
    const row = {};
    names.forEach((name, at) => (row[name] = values[at]));
    return row;
  };
  statement.raw();
  return parameters => statement.all(parameters).map(named);
}

export class Connection extends Database {
  #statements = new Map();
  #runners = new Map();
  #reader;

  constructor(file, options) {
    super(file, { timeout: BUSY_TIMEOUT_MS, ...options });
  }

  // For Kysely, which would prepare every statement anew.
  prepare(text) {
    let statement = this.#statements.get(text);
    if (!statement) {
      if (this.#statements.size >= CACHED_STATEMENTS) {
        this.#statements.clear();
      }
      statement = super.prepare(text);
      this.#statements.set(text, statement);
    }
    return statement;
  }

  // For precompiled queries, of which there are few.
  rowsOf(text, parameters) {
    if (!this.#runners.has(text)) {
      this.#runners.set(text, runnerOf(super.prepare(text)));
    }
    return this.#runners.get(text)(parameters);
  }

  // A second connection to the same file, which sees only what is committed.
  get reader() {
    if (!this.#reader) {
      this.#reader = new Connection(this.name, { readonly: true });
      // Every commit empties its cache, so a large one would only hold memory.
      this.#reader.pragma('cache_size = -2000');
    }
    return this.#reader;
  }

  close() {
    this.#reader?.close();
    return super.close();
  }
}
