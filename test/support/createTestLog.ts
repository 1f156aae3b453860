import { randomBytes as nobleRandomBytes } from '@noble/hashes/utils.js';

import { createLogStandIns } from '../../dev/stand-ins/logStandIns';
import { listDiskKeys } from '../../dev/stand-ins/secureStorageStandIn';
import type { Host } from '../../dev/stand-ins/standInContext';
import { createMemoryDisk } from './memoryDisk';

/** The real log over stand-in storage. Pass the `disk` of an earlier call to simulate a restart. */
export function createTestLog({
  disk = createMemoryDisk(),
  clock = { getNow: () => new Date('2027-01-10T17:42:00Z') },
  randomBytes = (length: number): Uint8Array => nobleRandomBytes(length),
} = {}) {
  const { scenario, files, services } = createLogStandIns({
    disk,
    clock,
    randomBytes,
    hasLatency: false,
  });
  return { ...services, scenario, files, disk };
}

export function dumpDisk(disk: Host['disk']): Record<string, string> {
  return Object.fromEntries(listDiskKeys(disk).map((key) => [key, disk.getItem(key) ?? '']));
}

/** Rewrites the first stored value whose key ends with `keySuffix`. It takes effect at a restart. */
export function editStoredValue(
  disk: Host['disk'],
  keySuffix: string,
  edit: (value: string) => string,
): void {
  const key = listDiskKeys(disk).find((other) => other.endsWith(keySuffix));
  if (!key) throw new Error(`No stored key ends with ${keySuffix}`);
  disk.setItem(key, edit(disk.getItem(key) ?? ''));
}
