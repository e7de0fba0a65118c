import CRC32 from 'crc-32';
import { Gunzip, Inflate } from 'fflate/browser';
import { FileError, refuseIfTooLarge } from '../FileError';
import { joinBytes, viewBytes } from './byteSource';

/** Deflate packs a thousandfold at most, so one step can overshoot a limit by only some megabytes. */
const STEP_BYTES = 16_384;
const GZIP_TRAILER_BYTES = 8;
/** fflate's code for data that ends too soon. */
const UNEXPECTED_END = 0;

/** Sums up unpacked bytes as they come, to hold them against what the archive states. */
export function createChecksum() {
  let [crc, size] = [0, 0];
  return {
    /** @returns {number} The size so far */
    add(bytes) {
      crc = CRC32.buf(bytes, crc);
      return (size += bytes.length);
    },
    verify(stated) {
      if (crc >>> 0 !== stated.crc || size !== stated.size) throw new FileError('damaged');
    },
  };
}

export function* splitIntoSteps(bytes) {
  for (let at = 0; at < bytes.length; at += STEP_BYTES) yield bytes.subarray(at, at + STEP_BYTES);
}

/** Gives a function that takes the next deflated bytes, and returns what they unpack to. */
export function createInflater() {
  const unpacked = [];
  const inflate = new Inflate((chunk) => unpacked.push(chunk));
  return (bytes) => {
    try {
      inflate.push(bytes);
    } catch (cause) {
      throw new FileError('damaged', { cause });
    }
    return unpacked.splice(0);
  };
}

/** fflate checks no checksum, so each member's is checked here. */
export async function gunzip(bytes, pause) {
  const chunks = [];
  let [checksum, size] = [createChecksum(), 0];
  const stream = new Gunzip((chunk) => {
    refuseIfTooLarge((size += chunk.length));
    checksum.add(chunk);
    chunks.push(chunk);
  });

  function verifyMember(end) {
    const trailer = viewBytes(bytes.subarray(end - GZIP_TRAILER_BYTES, end));
    checksum.verify({ crc: trailer.getUint32(0, true), size: trailer.getUint32(4, true) });
    checksum = createChecksum();
  }
  stream.onmember = verifyMember;

  function refuseIfThrows(job) {
    try {
      job();
    } catch (cause) {
      if (cause instanceof FileError) throw cause;
      throw new FileError(cause.code === UNEXPECTED_END ? 'cutOff' : 'damaged', { cause });
    }
  }

  for (const step of splitIntoSteps(bytes)) {
    refuseIfThrows(() => stream.push(step));
    await pause();
  }
  refuseIfThrows(() => {
    stream.push(new Uint8Array(), true);
    verifyMember(bytes.length);
  });
  return joinBytes(chunks);
}
