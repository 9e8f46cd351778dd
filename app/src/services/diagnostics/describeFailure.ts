import { ApiError } from '../../api/apiError';

const FRAMES_KEPT = 12;
/** A frame of Hermes or V8, or of Safari or Firefox. */
const FRAME = /^\s*at .|@.*:\d+:\d+$/;
const CODE = /^[A-Za-z_]{2,60}$/;

/**
 * An error's kind, its code and where it was thrown. Its message is left out, since that may quote
 * an entry, an address or a file's name.
 */
export function describeFailure(error: unknown): string {
  if (error instanceof ApiError) {
    const { status, code } = error.details;
    return [error.name, error.failure, status, code].filter(Boolean).join(' ');
  }
  if (!(error instanceof Error)) return `A thrown ${typeof error}`;

  const { name, message, stack = '', code } = error as Error & { code?: unknown };
  const frames = stack
    .replace(`${name}: ${message}`, '')
    .split('\n')
    .filter((line) => FRAME.test(line))
    .slice(0, FRAMES_KEPT)
    // A folder may be named after its user.
    .map((frame) => `  ${frame.trim().replace(/[^\s(@]*\/(.*\/)?/, '')}`);
  const kind = typeof code === 'string' && CODE.test(code) ? `${name} ${code}` : name;
  return [kind, ...frames].join('\n');
}
