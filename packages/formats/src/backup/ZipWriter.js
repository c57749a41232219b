import { concatBytes } from '@noble/hashes/utils.js';
import { Deflate, Zip, ZipPassThrough } from 'fflate';
import { SLICE_BYTE_COUNT } from './backupFormat.js';

const OUTPUT_CHUNK_BYTES = 512 * 1024;
const OUTPUT_CHUNK_PART_COUNT = 2_000;
// Setting up a compressor costs more than it saves on a smaller file.
const MIN_COMPRESSED_BYTES = 1_024;

const encoder = new TextEncoder();

// `Zip` keeps every entry until its end. Unlike `ZipDeflate`, this one releases its 200 kB of buffers.
class CompressedEntry extends ZipPassThrough {
  compression = 8;
  #deflate = new Deflate({ level: 3 }, (chunk, isFinal) => this.ondata(null, chunk, isFinal));

  process(chunk, isFinal) {
    this.#deflate.push(chunk, isFinal);
    if (isFinal) this.#deflate = null;
  }
}

/** Writes a zip one file at a time, and holds only its directory and one chunk of output. */
export class ZipWriter {
  #options;
  #chunks = [];
  #bufferedByteCount = 0;
  #error = null;
  #zip = new Zip((error, chunk) => {
    this.#error ??= error;
    if (error) return;
    this.#chunks.push(chunk);
    this.#bufferedByteCount += chunk.length;
  });

  /** The size of the output so far. */
  byteCount = 0;

  /** @param {{write: (bytes: Uint8Array) => void, pause: Function, nowMs: number}} options */
  constructor(options) {
    this.#options = options;
  }

  /**
   * Each call must have resolved before the next.
   * @param {string} path
   * @param {string | Uint8Array} content
   * @param {{isCompressible?: boolean}} [options]
   */
  async addFile(path, content, { isCompressible = true } = {}) {
    const bytes = typeof content === 'string' ? encoder.encode(content) : content;
    const isCompressed = isCompressible && bytes.length >= MIN_COMPRESSED_BYTES;
    const entry = isCompressed ? new CompressedEntry(path) : new ZipPassThrough(path);
    entry.mtime = this.#options.nowMs;
    this.#zip.add(entry);
    let offset = 0;
    do {
      const slice = bytes.subarray(offset, offset + SLICE_BYTE_COUNT);
      offset += SLICE_BYTE_COUNT;
      entry.push(slice, offset >= bytes.length);
      const isFull =
        this.#bufferedByteCount >= OUTPUT_CHUNK_BYTES ||
        this.#chunks.length >= OUTPUT_CHUNK_PART_COUNT;
      if (isFull) this.#flush();
      await this.#options.pause();
    } while (offset < bytes.length);
  }

  /** Writes the directory. */
  end() {
    this.#zip.end();
    this.#flush();
  }

  #flush() {
    if (this.#error) throw this.#error;
    this.#options.write(concatBytes(...this.#chunks.splice(0)));
    this.byteCount += this.#bufferedByteCount;
    this.#bufferedByteCount = 0;
  }
}
