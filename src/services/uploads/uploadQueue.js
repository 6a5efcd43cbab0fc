import {
  selectIsInBackground,
  selectIsOnline,
} from '../../store/appStatusSlice';
import { observeStore } from '../../store/observeStore';
import { sendUpload } from '../../store/uploads/sendUpload';
import { uploadProgressed } from '../../store/uploads/uploadActivitySlice';
import { retryDelaysCleared } from '../../store/uploads/uploadQueueSlice';
import {
  selectConfirmedUpload,
  selectUpload,
  selectUploads,
  selectWaitingUploads,
} from '../../store/uploads/uploadSelectors';
import { removeUpload } from '../../store/uploads/uploadThunks';
import { combineCleanups } from '../../utils/combineCleanups';

/**
 * Sends the queued documents one at a time, oldest first. Going offline does not abort the upload in
 * flight: on a slow link, the upload itself can make the health check time out.
 */
export function startUploadQueue({ store }) {
  /** @type {{clientId: string, controller: AbortController, isRestartDue: boolean} | null} */
  let activeAttempt = null;
  let restartedClientId = null;
  let retryTimeoutId;
  let isStopped = false;

  function completeUpload(upload) {
    if (upload) {
      // If the removal cannot be written, the files stay and the next launch confirms the entry again.
      store.dispatch(removeUpload(upload.clientId)).catch(() => {});
    }
  }

  async function runAttempt(upload) {
    const controller = new AbortController();
    const attempt = {
      clientId: upload.clientId,
      controller,
      isRestartDue: false,
    };
    activeAttempt = attempt;
    const outcome = await store.dispatch(
      sendUpload(upload, {
        signal: controller.signal,
        onProgress(progress) {
          attempt.isRestartDue = false;
          store.dispatch(uploadProgressed(progress));
        },
      }),
    );
    restartedClientId = outcome === 'aborted' ? upload.clientId : null;
    if (outcome === 'confirmed') {
      completeUpload(upload);
    }
    if (outcome === 'sessionEnded') {
      isStopped = true;
    }
    activeAttempt = null;
    processQueue();
  }

  function processQueue() {
    clearTimeout(retryTimeoutId);
    const state = store.getState();
    if (isStopped || activeAttempt || !selectIsOnline(state)) {
      return;
    }
    const uploads = selectWaitingUploads(state);
    const delays = uploads.map(({ nextAttemptAt }) =>
      Math.max(0, (nextAttemptAt ?? 0) - Date.now()),
    );
    if (delays.includes(0)) {
      runAttempt(uploads[delays.indexOf(0)]);
    } else if (uploads.length > 0) {
      retryTimeoutId = setTimeout(processQueue, Math.min(...delays));
    }
  }

  function resumeQueue() {
    store.dispatch(retryDelaysCleared());
    processQueue();
  }

  /**
   * A request that made no progress while offline has probably lost its connection, so it is sent
   * again. Never twice in a row: a slow link could otherwise restart an upload without end.
   */
  function handleOnlineChange(isOnline) {
    if (isOnline) {
      if (activeAttempt?.isRestartDue) {
        activeAttempt.controller.abort();
      }
      resumeQueue();
    } else if (activeAttempt) {
      activeAttempt.isRestartDue = activeAttempt.clientId !== restartedClientId;
    }
  }

  function handleQueueChange() {
    const state = store.getState();
    if (activeAttempt && !selectUpload(state, activeAttempt.clientId)) {
      activeAttempt.controller.abort();
    }
    processQueue();
  }

  const stopObserving = combineCleanups([
    observeStore(store, selectUploads, handleQueueChange),
    observeStore(store, selectConfirmedUpload, completeUpload),
    observeStore(store, selectIsOnline, handleOnlineChange),
    observeStore(store, selectIsInBackground, isInBackground => {
      if (!isInBackground) {
        resumeQueue();
      }
    }),
  ]);
  completeUpload(selectConfirmedUpload(store.getState()));
  resumeQueue();

  return function stopUploadQueue() {
    isStopped = true;
    stopObserving();
    clearTimeout(retryTimeoutId);
    activeAttempt?.controller.abort();
  };
}
