import { t } from '../i18n/t';
import { ApiError } from './apiError';

/** What to tell the user about a call, or a write to the phone, that failed. */
export function explainError(error: unknown): string {
  if (!(error instanceof ApiError)) {
    return t('common.unexpected', { reason: error instanceof Error ? error.message : `${error}` });
  }
  if (error.isOffline) return t('common.unreachable');
  if (error.failure === 'blocked') {
    const status = `${error.details.status}`;
    return status === '413' ? t('sync.blockedForSize') : t('sync.blocked', { status });
  }
  const isRateLimit = error.details.status === 429 && error.details.code !== undefined;
  return error.failure === 'unavailable' && !isRateLimit ? t('common.unavailable') : error.message;
}
