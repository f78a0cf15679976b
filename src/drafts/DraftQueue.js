import { focusManager, onlineManager } from '@tanstack/react-query';
import { backOff } from 'exponential-backoff';

import { ApiError } from '../services/apiClient';
import { deleteDraft, readDrafts, writeDraft } from './draftStorage';
import { sendDraft } from './sendDraft';

const RETRY_POLICY = { numOfAttempts: 4, startingDelay: 1000 };

/**
 * @typedef {object} DraftEntry
 * @property {import('./draftStorage').Draft} draft
 * @property {'waiting' | 'sending' | 'failed' | 'refused'} status
 * @property {number} progress The uploaded fraction of a POD's photos.
 */

function createEntry(draft) {
  return { draft, status: draft.refusal ? 'refused' : 'waiting', progress: 0 };
}

/** True when the server has read the draft and rejected it, so that a retry cannot succeed. */
export function isRefusal(error) {
  return error instanceof ApiError && !error.isTransient && error.status !== 401;
}

/** Stores one user's unsent requests and PODs, and sends them one at a time while online. */
export class DraftQueue {
  #userId;
  #photoFiles;
  #onSent;
  #entries = [];
  #listeners = new Set();
  #isRunning = false;
  #isSending = false;

  /** `onSent(order, draft)` is called when the server has acknowledged a draft. */
  constructor({ userId, photoFiles, onSent }) {
    this.#userId = userId;
    this.#photoFiles = photoFiles;
    this.#onSent = onSent;
  }

  subscribe = (listener) => {
    this.#listeners.add(listener);
    return () => this.#listeners.delete(listener);
  };

  /** @returns {DraftEntry[]} */
  getEntries = () => this.#entries;

  /**
   * Loads the stored drafts and sends them now, on each reconnect and on each return to the app.
   * @returns {() => void} Stops sending.
   */
  startSending() {
    this.#isRunning = true;
    const unsubscribeFunctions = [onlineManager, focusManager].map((manager) =>
      manager.subscribe(this.retryDrafts),
    );
    readDrafts(this.#userId).then((drafts) => {
      this.#setEntries(drafts.map(createEntry));
      this.#sendWaitingDrafts();
    });
    return () => {
      this.#isRunning = false;
      unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    };
  }

  /** Stores a draft, in place of one with the same `id`, and starts to send it. */
  async addDraft(content) {
    const draft = { ...content, createdAt: new Date().toISOString(), refusal: null };
    await writeDraft(this.#userId, draft);
    this.#dropEntry(draft.id);
    this.#setEntries([...this.#entries, createEntry(draft)]);
    this.#sendWaitingDrafts();
  }

  async removeDraft(draftId) {
    await deleteDraft(this.#userId, draftId);
    this.#dropEntry(draftId);
  }

  async removeAllDrafts() {
    await Promise.all(this.#entries.map(({ draft }) => this.removeDraft(draft.id)));
  }

  retryDrafts = () => {
    this.#setEntries(
      this.#entries.map((entry) => (entry.status === 'failed' ? createEntry(entry.draft) : entry)),
    );
    this.#sendWaitingDrafts();
  };

  async #sendWaitingDrafts() {
    if (this.#isSending) return;
    this.#isSending = true;
    try {
      while (this.#canSend()) {
        const entry = this.#entries.find(({ status }) => status === 'waiting');
        if (!entry) return;
        await this.#sendOneDraft(entry.draft);
      }
    } finally {
      this.#isSending = false;
    }
  }

  async #sendOneDraft(draft) {
    this.#updateEntry(draft.id, { status: 'sending' });
    try {
      const order = await sendDraft(draft, {
        photoFiles: this.#photoFiles,
        runRequest: (sendRequest) => this.#runWithRetries(sendRequest),
        onPhotosChange: (photos) => this.#updateDraft({ ...draft, photos }),
        onProgress: (progress) => this.#updateEntry(draft.id, { progress }),
      });
      if (this.#isRunning) this.#onSent(order, draft);
      await this.removeDraft(draft.id);
    } catch (error) {
      await this.#recordFailure(draft, error);
    }
  }

  #runWithRetries(sendRequest) {
    const sendAttempt = async () => {
      // After sign-out, a request would carry the token of whoever signs in next.
      if (!this.#canSend()) throw new Error('The draft queue is stopped or offline.');
      return sendRequest();
    };
    return backOff(sendAttempt, { ...RETRY_POLICY, retry: (error) => error.isTransient === true });
  }

  async #recordFailure(draft, error) {
    if (isRefusal(error)) {
      await this.#updateDraft({ ...draft, refusal: { code: error.code, fields: error.fields } });
      this.#updateEntry(draft.id, { status: 'refused' });
    } else {
      this.#updateEntry(draft.id, { status: onlineManager.isOnline() ? 'failed' : 'waiting' });
    }
  }

  #canSend() {
    return this.#isRunning && onlineManager.isOnline();
  }

  async #updateDraft(draft) {
    // A response can arrive after its draft was removed, and must not store the draft again.
    if (!this.#entries.some((entry) => entry.draft.id === draft.id)) return;
    this.#updateEntry(draft.id, { draft });
    // On a full disk the earlier version stays stored, and sending that again is idempotent.
    await writeDraft(this.#userId, draft).catch(() => {});
  }

  #dropEntry(draftId) {
    const droppedEntry = this.#entries.find(({ draft }) => draft.id === draftId);
    this.#setEntries(this.#entries.filter((entry) => entry !== droppedEntry));
    droppedEntry?.draft.photos?.forEach(({ fileName }) => this.#photoFiles.deletePhoto(fileName));
  }

  #updateEntry(draftId, changes) {
    this.#setEntries(
      this.#entries.map((entry) => (entry.draft.id === draftId ? { ...entry, ...changes } : entry)),
    );
  }

  #setEntries(entries) {
    this.#entries = entries;
    this.#listeners.forEach((listener) => listener());
  }
}
