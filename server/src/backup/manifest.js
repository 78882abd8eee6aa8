import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { BackupError } from './BackupError.js';
import { DATABASE_NAME } from '../db/openDatabaseInDirectory.js';
import { hashFile } from '../modules/files/storage.js';

const MANIFEST_NAME = 'manifest.json';
const FORMAT_VERSION = 1;
const STORED_FILE_PATH_PATTERN = /^files\/[\w-]+$/;

/**
 * @typedef {object} Manifest
 * @property {string} createdAt
 * @property {Record<string, string>} sha256 The hash of each file, by its path in the backup.
 */

/** @param {Manifest} manifest */
export function writeManifest(directory, manifest) {
  const json = JSON.stringify({ formatVersion: FORMAT_VERSION, ...manifest }, null, 2);
  return writeFile(path.join(directory, MANIFEST_NAME), json, { flush: true });
}

function isValidManifest(manifest) {
  return (
    manifest?.formatVersion === FORMAT_VERSION &&
    manifest.sha256?.[DATABASE_NAME] !== undefined &&
    Object.keys(manifest.sha256).every(
      filePath => filePath === DATABASE_NAME || STORED_FILE_PATH_PATTERN.test(filePath),
    )
  );
}

/** @returns {Promise<Manifest>} */
export async function readManifest(directory) {
  const manifestPath = path.join(directory, MANIFEST_NAME);
  let manifest;
  try {
    manifest = JSON.parse(await readFile(manifestPath, 'utf8'));
  } catch (error) {
    throw new BackupError(`${manifestPath} cannot be read (${error.code ?? error.message})`);
  }
  if (manifest?.formatVersion > FORMAT_VERSION) {
    throw new BackupError(
      `the backup is from a later release: it has formatVersion=${manifest.formatVersion}, and this one reads ${FORMAT_VERSION}`,
    );
  }
  if (!isValidManifest(manifest)) {
    throw new BackupError(`${manifestPath} is not a manifest of formatVersion=${FORMAT_VERSION}`);
  }
  return manifest;
}

export async function assertMatchesManifest(directory, manifest) {
  for (const [relativePath, expectedHash] of Object.entries(manifest.sha256)) {
    const filePath = path.join(directory, relativePath);
    const actualHash = await hashFile(filePath).catch(error => {
      throw new BackupError(`${filePath} cannot be read (${error.code})`);
    });
    if (actualHash !== expectedHash) {
      throw new BackupError(`${filePath} has sha256=${actualHash}, expected ${expectedHash}`);
    }
  }
}
