import type { AxiosProgressEvent, AxiosRequestConfig } from 'axios';

/**
 * Gives up on a request when no byte has moved either way for `limitMs`, however long it has run.
 * The `timeout` of axios limits the whole request in a browser and on Android.
 */
export function watchForSilence(request: AxiosRequestConfig, limitMs: number) {
  const controller = new AbortController();
  const abort = () => controller.abort();
  let timer = setTimeout(abort, limitMs);
  let hasEnded = false;
  const hearing =
    (listener?: (event: AxiosProgressEvent) => void) => (event: AxiosProgressEvent) => {
      clearTimeout(timer);
      if (!hasEnded) timer = setTimeout(abort, limitMs);
      listener?.(event);
    };
  if (request.signal?.aborted) abort();
  request.signal?.addEventListener?.('abort', abort);

  return {
    settings: {
      timeout: 0,
      signal: controller.signal,
      onUploadProgress: hearing(request.onUploadProgress),
      onDownloadProgress: hearing(request.onDownloadProgress),
    },
    end() {
      hasEnded = true;
      clearTimeout(timer);
      request.signal?.removeEventListener?.('abort', abort);
    },
  };
}
