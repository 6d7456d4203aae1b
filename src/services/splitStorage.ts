import type { KeyValueStorage } from '@/device/types';

import { createTaskQueue } from './taskQueue';

/** Android cannot read a value over 2 MB, and one UTF-16 code unit takes up to 3 bytes there. */
const MAX_PART_LENGTH = 400_000;
/** A part's key is `parts/<key>/<generation>/<index>`. */
const PART_KEY = /^parts\/(.+)\/[^/]+\/\d+$/;
/** What the key of a split value holds: `parts:<generation>:<partCount>`. No JSON text starts like it. */
const MANIFEST = /^parts:([^:]+):(\d+)$/;

/**
 * Returns a storage for JSON texts of any length. A long text is written as parts under a new generation, and only
 * then is its key switched to them, so a crash leaves either the earlier text or the new one.
 */
export function createSplitStorage(storage: KeyValueStorage, createId: () => string): KeyValueStorage {
  // A read must not meet the removal of its parts, and a short write must not overtake a long one.
  const runInOrder = createTaskQueue();
  /** The keys that have parts. Undefined until the first change, which also clears what a crash has left. */
  let splitKeys: Set<string> | undefined;

  async function readText(key: string, storedText: string | null): Promise<string | null> {
    const partKeys = listPartKeys(key, storedText);
    if (partKeys.length === 0) return storedText;
    const parts = new Map(await storage.multiGet(partKeys));
    const texts = partKeys.map((partKey) => parts.get(partKey));
    if (texts.some((text) => !text)) throw new Error(`a part of the value of ${key} is missing`);
    return texts.join('');
  }

  async function writeEntries(entries: [string, string][]): Promise<void> {
    const storedEntries: [string, string][] = [];
    for (const [key, text] of entries) {
      storedEntries.push([key, text.length > MAX_PART_LENGTH ? await writeParts(key, text) : text]);
    }
    await storage.multiSet(storedEntries);
  }

  /** Resolves to the manifest. */
  async function writeParts(key: string, text: string): Promise<string> {
    const parts = splitText(text);
    const manifest = `parts:${createId()}:${parts.length}`;
    splitKeys?.add(key);
    await storage.multiSet(listPartKeys(key, manifest).map((partKey, index) => [partKey, parts[index] ?? '']));
    return manifest;
  }

  async function removeUnusedParts(): Promise<void> {
    const partKeys = (await storage.getAllKeys()).filter((key) => PART_KEY.test(key));
    const ownerKeys = [...new Set(partKeys.map((partKey) => partKey.replace(PART_KEY, '$1')))];
    const owners = ownerKeys.length > 0 ? await storage.multiGet(ownerKeys) : [];
    const usedKeys = new Set(owners.flatMap(([key, text]) => listPartKeys(key, text)));
    const unusedKeys = partKeys.filter((partKey) => !usedKeys.has(partKey));
    if (unusedKeys.length > 0) await storage.multiRemove(unusedKeys);
    splitKeys = new Set([...usedKeys].map((partKey) => partKey.replace(PART_KEY, '$1')));
  }

  function changeKeys(keys: readonly string[], change: () => Promise<void>): Promise<void> {
    return runInOrder(async () => {
      try {
        await change();
      } finally {
        // Unused parts only take space, so a failure to remove them does not fail the change.
        if (keys.some((key) => splitKeys?.has(key) ?? true)) {
          await removeUnusedParts().catch((error: unknown) => console.warn('unused parts were not removed', error));
        }
      }
    });
  }

  return {
    getAllKeys: () => runInOrder(async () => (await storage.getAllKeys()).filter((key) => !PART_KEY.test(key))),
    multiRemove: (keys) => changeKeys(keys, () => storage.multiRemove(keys)),

    multiSet: (entries) =>
      changeKeys(
        entries.map(([key]) => key),
        () => writeEntries(entries),
      ),

    multiGet: (keys) =>
      runInOrder(async () => {
        const entries = await storage.multiGet(keys);
        return Promise.all(entries.map(async ([key, text]) => [key, await readText(key, text)] as const));
      }),
  };
}

/** Returns no keys if storedText is a whole value. */
function listPartKeys(key: string, storedText: string | null): string[] {
  const [, generation, partCount = 0] = MANIFEST.exec(storedText ?? '') ?? [];
  return Array.from({ length: Number(partCount) }, (_, index) => `parts/${key}/${generation}/${index}`);
}

function splitText(text: string): string[] {
  const parts: string[] = [];
  for (let start = 0; start < text.length;) {
    const end = start + MAX_PART_LENGTH;
    // The native side stores UTF-8, in which half of a surrogate pair does not survive.
    const part = text.slice(start, (text.codePointAt(end - 1) ?? 0) > 0xffff ? end - 1 : end);
    parts.push(part);
    start += part.length;
  }
  return parts;
}
