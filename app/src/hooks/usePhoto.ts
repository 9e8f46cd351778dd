import type { PhotoSize } from '@spotting/core/wire/photos';
import { useEffect, useState } from 'react';
import { ApiError } from '../api/apiError';
import { loadPhoto } from '../store/logbookStore';
import { useSyncStatus } from '../store/sync/syncStore';

export type PhotoProblem = 'offline' | 'notUploaded' | 'needsSignIn' | 'failed';

interface Outcome {
  uri?: string;
  problem?: PhotoProblem;
}

function problemOf(error: unknown): PhotoProblem {
  if (!(error instanceof ApiError)) return 'failed';
  if (error.details.code === 'not_found') return 'notUploaded';
  if (error.failure === 'unauthorized') return 'needsSignIn';
  return error.isOffline ? 'offline' : 'failed';
}

const attempt = (id: string, size: PhotoSize): Promise<Outcome> =>
  loadPhoto(id, size).then(
    (uri) => (uri ? { uri } : { problem: 'needsSignIn' }),
    (error: unknown) => ({ problem: problemOf(error) }),
  );

/** Has neither a `uri` nor a `problem` while it loads, or while it is not `wanted`. */
export function usePhoto(id: string, size: PhotoSize, wanted = true) {
  const key = `${id}.${size}`;
  const [loaded, setLoaded] = useState<Outcome & { key: string }>();
  // A recycled row still holds the outcome of its previous photo.
  const outcome = loaded?.key === key ? loaded : undefined;
  const isDue = wanted && !outcome;

  useEffect(() => {
    if (!isDue) return;
    let isCurrent = true;
    void attempt(id, size).then((result) => isCurrent && setLoaded({ ...result, key }));
    return () => void (isCurrent = false);
  }, [id, size, key, isDue]);

  const problem = outcome?.problem;
  useEffect(() => {
    if (!problem) return;
    // A sync that got through is the sign that the photo may be there now.
    return useSyncStatus.subscribe((status, previous) => {
      if (previous.running && !status.running && status.state !== 'offline') setLoaded(undefined);
    });
  }, [problem]);

  return { uri: outcome?.uri, problem, retry: () => setLoaded(undefined) };
}
