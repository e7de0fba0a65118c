import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const ROOT = path.resolve(__dirname, '../..');

/** The project's files under some folders, as `{name, text}`, where the name matches. */
export const projectFiles = (folders, pattern) =>
  folders
    .flatMap((folder) =>
      readdirSync(path.join(ROOT, folder), { recursive: true }).map((name) => path.posix.join(folder, name)),
    )
    .filter((name) => pattern.test(name) && !name.includes('.build'))
    .map((name) => ({ name, text: readFileSync(path.join(ROOT, name), 'utf8') }));
