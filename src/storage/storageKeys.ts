import type { ChildType } from "@/model/recordTypes";

export const STORAGE_VERSION = 1;

const KEY_PREFIX = `waypost/v${STORAGE_VERSION}`;
const RECOVERY_MARKER = ".recovery.";

export const PROFILES_KEY = `${KEY_PREFIX}/profiles`;
export const PREFERENCES_KEY = `${KEY_PREFIX}/preferences`;

export function getChildKey(storageId: string, childType: ChildType): string {
  return `${KEY_PREFIX}/${storageId}/${childType}`;
}

/** `index` distinguishes successive damaged values of the same key. */
export function getRecoveryKey(key: string, index: number): string {
  return `${key}${RECOVERY_MARKER}${index}`;
}

export function isRecoveryKey(key: string): boolean {
  return key.includes(RECOVERY_MARKER);
}

/** Returns 0 for a key that does not belong to the app. */
export function getKeyVersion(key: string): number {
  return Number(/^waypost\/v(\d+)\//.exec(key)?.[1] ?? 0);
}

/** Returns the `storageId` of a child key or of its recovery key. */
export function getKeyStorageId(key: string): string | undefined {
  return /^waypost\/v\d+\/([^/]+)\//.exec(key)?.[1];
}
