import { ExponentialBackoff, WebsocketBuilder } from 'websocket-ts';

import { apiClient } from './apiClient';

const UNAUTHORIZED_CLOSE_CODE = 4401;
const BACKOFF_BASE_MS = 500;
const MAX_BACKOFF_EXPONENT = 6;

/**
 * Opens the live update socket, which reconnects with backoff.
 *
 * @param {object} handlers
 * @param {() => void} handlers.onReady Called after each connection. Earlier updates are lost.
 * @param {(resources: string[]) => void} handlers.onUpdate Receives the resources to refetch.
 * @param {() => void} handlers.onUnauthorized
 * @returns {() => void} Closes the socket.
 */
export function subscribeToLiveUpdates(token, { onReady, onUpdate, onUnauthorized }) {
  const url = `${apiClient.defaults.baseURL.replace(/^http/, 'ws')}/live-updates`;
  const socket = new WebsocketBuilder(url)
    .withBackoff(new ExponentialBackoff(BACKOFF_BASE_MS, MAX_BACKOFF_EXPONENT))
    .onOpen(() => socket.send(JSON.stringify({ token })))
    .onMessage((_socket, event) => {
      const message = JSON.parse(event.data);
      if (message.type === 'ready') onReady();
      if (message.type === 'update') onUpdate(message.resources);
    })
    .onClose((_socket, event) => {
      if (event.code === UNAUTHORIZED_CLOSE_CODE) onUnauthorized();
    })
    .build();
  return () => socket.close();
}
