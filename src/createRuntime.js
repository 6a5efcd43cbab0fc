import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import { createApiClient } from './api/client';
import { createSocket } from './services/socket';
import { createStore } from './store/createStore';
import { openEncryptedStorage } from './store/persistence/encryptedStorage';
import { restoreSession } from './store/session/signInThunks';
import { createEmitter } from './utils/createEmitter';

/**
 * Builds everything that lives outside React, with the stored state restored. `transports` lets tests
 * replace the network and the disk.
 */
export async function createRuntime({ config, device, transports = {} }) {
  const client = createApiClient({
    baseUrl: config.apiUrl,
    adapter: transports.httpAdapter,
  });
  const socket = createSocket({
    url: `${config.apiUrl.replace(/^http/, 'ws')}/ws`,
    getToken: client.getToken,
    createWebSocket: transports.createWebSocket,
  });
  const storage = await openEncryptedStorage({
    keyValueStore: transports.keyValueStore ?? createAsyncStorage('porchlight'),
    secureStorage: device.secureStorage,
  });

  const dependencies = {
    config,
    device,
    client,
    socket,
    userActivity: createEmitter(),
  };
  const { store, flushStore } = await createStore({ storage, dependencies });
  await store.dispatch(restoreSession());
  return { ...dependencies, store, flushStore };
}

/** @typedef {Awaited<ReturnType<typeof createRuntime>>} Runtime */
