import { readFileSync, statSync } from "node:fs";
import { basename } from "node:path";

import { unzipSync, type Unzipped } from "fflate";

import { causeOf, InputError } from "./problems";

const MAX_BYTES = 50 * 1024 * 1024;

function readBytes(path: string): Buffer {
  const stats = statSync(path, { throwIfNoEntry: false });
  if (!stats?.isFile()) throw new InputError(`${path}: there is no such file`);
  if (stats.size > MAX_BYTES)
    throw new InputError(`${basename(path)}: the file is over the limit of 50 MB`);
  return readFileSync(path);
}

export function decodeText(bytes: Uint8Array, path: string): string {
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes);
  } catch {
    throw new InputError(
      `${basename(path)}: the text is not UTF-8. Save it as UTF-8 (in Excel, "CSV UTF-8")`,
    );
  }
}

export function readText(path: string): string {
  return decodeText(readBytes(path), path);
}

/** Unpacks the wanted members of a zip file, after counting the unpacked size of them all. */
export function unpack(path: string, wanted: (name: string) => boolean): Unzipped {
  const bytes = readBytes(path);
  let unpackedBytes = 0;
  try {
    return unzipSync(bytes, {
      filter({ name, originalSize }) {
        unpackedBytes += originalSize;
        if (unpackedBytes > MAX_BYTES) throw new Error("it would be over the limit of 50 MB");
        return wanted(name);
      },
    });
  } catch (error) {
    throw new InputError(`${basename(path)}: the file cannot be unpacked: ${causeOf(error)}`);
  }
}
