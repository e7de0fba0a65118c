import { readFileSync, statSync } from 'node:fs';
import { basename } from 'node:path';
import { MAX_FILE_BYTES } from '@/sources/files/FileError';

/** @returns {{name: string, bytes: Uint8Array} | {problem: 'tooLarge' | 'unreadable'}} */
export function readInput(path) {
  try {
    if (statSync(path).size > MAX_FILE_BYTES) return { problem: 'tooLarge' };
    return { name: basename(path), bytes: readFileSync(path) };
  } catch {
    return { problem: 'unreadable' };
  }
}
