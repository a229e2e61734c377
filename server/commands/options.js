import path from 'node:path';
import { InvalidArgumentError, Option } from 'commander';

function portNumber(typed) {
  if (!/^\d+$/.test(typed) || Number(typed) > 65_535) {
    throw new InvalidArgumentError('A port is a number from 0 to 65535.');
  }
  return Number(typed);
}

export const dataOption = (folder = 'data') =>
  new Option('--data <dir>', 'the folder for the database and files')
    .argParser(typed => path.resolve(typed))
    .default(path.resolve(folder), `./${folder}`);

export const portOption = () =>
  new Option('--port <n>', 'the port to listen on; 0 picks a free one')
    .argParser(portNumber)
    .default(3000);

export const hostOption = () =>
  new Option('--host <h>', 'the address to listen on; 0.0.0.0 for all').default(
    '127.0.0.1',
  );
