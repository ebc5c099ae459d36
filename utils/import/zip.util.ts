import { Unzip, type UnzipFile, UnzipInflate, unzipSync } from "fflate";

import { ImportError } from "@/model";
import { assertFileSizes, type FileSize } from "@/utils/import/limits.util";
import {
  getBaseName,
  isNeededEntry,
} from "@/utils/import/zip-entry-names.util";

type ZipEntry = { name: string; bytes: Uint8Array };

const LOCAL_HEADER_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
const EMPTY_ZIP_SIGNATURE = [0x50, 0x4b, 0x05, 0x06];
const LOCAL_HEADER_FLAGS_OFFSET = 6;
const ENCRYPTED_FLAG = 0x01;
/** Deflate expands at most 1032 times, so one chunk inflates to under 17 MB. */
const CHUNK_BYTE_COUNT = 16_384;

export function isZip(bytes: Uint8Array): boolean {
  return (
    hasSignature(bytes, 0, LOCAL_HEADER_SIGNATURE) ||
    hasSignature(bytes, 0, EMPTY_ZIP_SIGNATURE)
  );
}

/** Yields the needed entries lazily, so that they are not all in memory at once. */
export function* readZipEntries(
  zipName: string,
  bytes: Uint8Array,
): Generator<ZipEntry> {
  try {
    const entries = listNeededEntries(bytes);
    if (entries.length === 0) {
      throw new ImportError(
        `“${zipName}” holds no show history that Cuelight recognises. Unzip it and pick the CSV or JSON files or, if it is a spreadsheet, save it as CSV.`,
      );
    }
    assertFileSizes(entries, `The unpacked files of “${zipName}”`);
    yield* inflateEntries(bytes, entries);
  } catch (error) {
    if (error instanceof ImportError) throw error;
    throw new ImportError(
      hasEncryptedEntry(bytes)
        ? `“${zipName}” is protected by a password. Unzip it with the password, then pick the files inside.`
        : `“${zipName}” is a damaged or incomplete zip. Download it again.`,
    );
  }
}

/** Reads the central directory without inflating anything. */
function listNeededEntries(bytes: Uint8Array): FileSize[] {
  const entries: FileSize[] = [];
  unzipSync(bytes, {
    filter: ({ name, originalSize }) => {
      if (isNeededEntry(name)) entries.push({ name, byteCount: originalSize });
      return false;
    },
  });
  return entries;
}

/** Streams, because unzipSync silently truncates an entry to its declared size. */
function* inflateEntries(
  bytes: Uint8Array,
  entries: FileSize[],
): Generator<ZipEntry> {
  const pendingSizes = new Map(
    entries.map(({ name, byteCount }) => [name, byteCount]),
  );
  const inflatedEntries: ZipEntry[] = [];
  let inflatedCount = 0;
  const unzip = new Unzip((file) => {
    const declaredSize = pendingSizes.get(file.name);
    if (declaredSize === undefined) return;
    pendingSizes.delete(file.name);
    inflateEntry(file, declaredSize, (entry) => inflatedEntries.push(entry));
  });
  unzip.register(UnzipInflate);

  for (let start = 0; start < bytes.length; start += CHUNK_BYTE_COUNT) {
    const end = start + CHUNK_BYTE_COUNT;
    unzip.push(bytes.subarray(start, end), end >= bytes.length);
    inflatedCount += inflatedEntries.length;
    yield* inflatedEntries.splice(0);
    if (inflatedCount === entries.length) return;
  }
  throw new Error(`Inflated ${inflatedCount} of ${entries.length} zip entries`);
}

function inflateEntry(
  file: UnzipFile,
  declaredSize: number,
  onComplete: (entry: ZipEntry) => void,
): void {
  const bytes = new Uint8Array(declaredSize);
  let size = 0;
  file.ondata = (error, chunk, isFinal) => {
    if (error) throw error;
    const nextSize = size + chunk.length;
    if (nextSize > declaredSize || (isFinal && nextSize < declaredSize)) {
      throw new Error(
        `${file.name} does not match declaredSize ${declaredSize}`,
      );
    }
    bytes.set(chunk, size);
    size = nextSize;
    if (isFinal) onComplete({ name: getBaseName(file.name), bytes });
  };
  file.start();
}

/** fflate does not expose the encryption flag, and fails as it does on damage. */
function hasEncryptedEntry(bytes: Uint8Array): boolean {
  let offset = 0;
  while (offset >= 0) {
    const flags = bytes[offset + LOCAL_HEADER_FLAGS_OFFSET];
    if (
      hasSignature(bytes, offset, LOCAL_HEADER_SIGNATURE) &&
      (flags & ENCRYPTED_FLAG) !== 0
    ) {
      return true;
    }
    offset = bytes.indexOf(LOCAL_HEADER_SIGNATURE[0], offset + 1);
  }
  return false;
}

function hasSignature(
  bytes: Uint8Array,
  offset: number,
  signature: number[],
): boolean {
  return signature.every((byte, index) => bytes[offset + index] === byte);
}
