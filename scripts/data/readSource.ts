import { createHash } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { DOWNLOAD_CACHE_DIRECTORY, SOURCE_DIRECTORY } from './paths';
import type { Source } from './sources';
import { writeFileAtomically } from './writeFileAtomically';

const DOWNLOAD_TIMEOUT_MS = 120_000;

export interface SourceDirectories {
  sourceDirectory: string;
  cacheDirectory: string;
}

export const DEFAULT_SOURCE_DIRECTORIES: SourceDirectories = {
  sourceDirectory: SOURCE_DIRECTORY,
  cacheDirectory: DOWNLOAD_CACHE_DIRECTORY,
};

/** The source is neither on disk nor downloadable. A checksum mismatch is a different error. */
export class SourceUnavailableError extends Error {}

function verifyChecksum(source: Source, bytes: Buffer, origin: string): Buffer {
  const sha256 = createHash('sha256').update(bytes).digest('hex');
  if (sha256 !== source.sha256) {
    throw new Error(`Checksum mismatch for ${origin}: expected ${source.sha256}, found ${sha256}`);
  }
  return bytes;
}

async function downloadSource(source: Source, sourceDirectory: string): Promise<Buffer> {
  try {
    const response = await fetch(source.url, { signal: AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS) });
    if (!response.ok) throw new Error(`HTTP status ${response.status}`);
    return Buffer.from(await response.arrayBuffer());
  } catch (cause) {
    throw new SourceUnavailableError(
      `${source.fileName} is not in ${sourceDirectory} (DATA_SOURCE_DIRECTORY) and could not be ` +
        `downloaded from ${source.url}: ${(cause as Error).message}`,
      { cause },
    );
  }
}

export function findLocalSource(
  source: Source,
  { sourceDirectory, cacheDirectory }: SourceDirectories,
): string | undefined {
  return [
    path.join(sourceDirectory, source.fileName),
    path.join(cacheDirectory, source.sha256, source.fileName),
  ].find((filePath) => existsSync(filePath));
}

/** Returns the verified content of `source`, downloading it once if it is not on disk. */
export async function readSource(source: Source, directories: SourceDirectories): Promise<Buffer> {
  const localPath = findLocalSource(source, directories);
  if (localPath) return verifyChecksum(source, readFileSync(localPath), localPath);

  const bytes = await downloadSource(source, directories.sourceDirectory);
  verifyChecksum(source, bytes, source.url);
  writeFileAtomically(path.join(directories.cacheDirectory, source.sha256, source.fileName), bytes);
  return bytes;
}
