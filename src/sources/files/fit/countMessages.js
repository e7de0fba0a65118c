const [COMPRESSED, DEFINITION, DEVELOPER_FIELDS] = [0x80, 0x40, 0x20];

/** Counts the messages in a chain of FIT files by their sizes alone, and gives up past `most`. */
export function countMessages(bytes, most) {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const sizes = new Array(16).fill(0);
  let [at, count] = [0, 0];

  /** Skips a count and that many field definitions. Returns the size of those fields. */
  function skipFields() {
    let size = 0;
    for (let left = bytes[at++]; left > 0; left--, at += 3) size += bytes[at + 1];
    return size;
  }

  while (at + 12 <= bytes.length && count <= most) {
    const end = Math.min(bytes.length, at + bytes[at] + view.getUint32(at + 4, true));
    for (at += bytes[at]; at < end && count <= most; count++) {
      const header = bytes[at++];
      if (header & COMPRESSED) at += sizes[(header >> 5) & 3];
      else if (header & DEFINITION) {
        at += 4;
        sizes[header & 15] = skipFields() + (header & DEVELOPER_FIELDS ? skipFields() : 0);
      } else at += sizes[header & 15];
    }
    at = end + 2;
  }
  return count;
}
