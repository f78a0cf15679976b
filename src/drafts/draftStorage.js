import AsyncStorage from '@react-native-async-storage/async-storage';

/**
 * @typedef {object} Draft
 * @property {string} id For a request, its idempotency key.
 * @property {'request' | 'pod'} kind
 * @property {string} createdAt
 * @property {{code: string, fields: object[]} | null} refusal The server's 4xx answer.
 * @property {object} [request] The OrderCreate body of a request.
 * @property {string} [dealerName] The business name of a request's dealer.
 * @property {object} [order] The OrderSummary that a POD belongs to.
 * @property {{fileName: string, takenAt: number, fix: object | null, key?: string}[]} [photos]
 *   The photos of a POD. `key` is set once the server has stored the photo.
 * @property {string} [note] The note of a POD.
 */

const DRAFT_FORMAT_VERSION = 1;

function getKeyPrefix(userId) {
  return `drafts/${userId}/`;
}

/** @returns {Promise<Draft[]>} The user's drafts, oldest first. */
export async function readDrafts(userId) {
  const allKeys = await AsyncStorage.getAllKeys();
  const draftKeys = allKeys.filter((key) => key.startsWith(getKeyPrefix(userId)));
  const entries = await AsyncStorage.multiGet(draftKeys);
  return entries
    .map(([, json]) => JSON.parse(json))
    .sort((first, second) => first.createdAt.localeCompare(second.createdAt));
}

export function writeDraft(userId, draft) {
  const json = JSON.stringify({ ...draft, formatVersion: DRAFT_FORMAT_VERSION });
  return AsyncStorage.setItem(getKeyPrefix(userId) + draft.id, json);
}

export function deleteDraft(userId, draftId) {
  return AsyncStorage.removeItem(getKeyPrefix(userId) + draftId);
}
