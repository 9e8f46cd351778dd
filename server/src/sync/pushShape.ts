import { MAX_ENTRIES_PER_CALL } from '@spotting/core/wire/sync';
import { invalidField, tooLarge } from '../http/httpError';

// Each is well above what the largest push of real entries holds.
const MAX_LISTS_AND_OBJECTS = MAX_ENTRIES_PER_CALL * 10;
const MAX_FIELDS = MAX_ENTRIES_PER_CALL * 50;
const MAX_VALUES = MAX_ENTRIES_PER_CALL * 400;
const DEPTH_OF_ENTRIES = 2;

const [QUOTE, BACKSLASH, COMMA, COLON, OPEN_LIST, CLOSE_LIST, OPEN_OBJECT, CLOSE_OBJECT] =
  Buffer.from('"\\,:[]{}');

/**
 * Counts the parts of a push as its JSON arrives. Parsing costs by the part and not by the byte, so
 * one with too many is refused unparsed.
 */
export class PushShape {
  private inText = false;
  /** 1 when the last chunk ended on a backslash. */
  private skip = 0;
  private depth = 0;
  private containers = 0;
  private fields = 0;
  private values = 0;
  private entries = 1;

  readonly inspect = (chunk: Buffer): void => {
    let { inText, skip: at } = this;
    for (; at < chunk.length; at++) {
      const byte = chunk[at];
      if (byte === QUOTE) inText = !inText;
      else if (!inText) this.count(byte);
      else if (byte === BACKSLASH) at++;
    }
    this.inText = inText;
    this.skip = at - chunk.length;

    if (this.entries > MAX_ENTRIES_PER_CALL) {
      throw invalidField('entries', `Send at most ${MAX_ENTRIES_PER_CALL} entries at once.`);
    }
    const { containers, fields, values } = this;
    if (containers > MAX_LISTS_AND_OBJECTS || fields > MAX_FIELDS || values > MAX_VALUES) {
      throw tooLarge('The entries hold too many values. Send fewer at once.');
    }
  };

  private count(byte: number | undefined) {
    if (byte === COLON) {
      this.fields++;
    } else if (byte === COMMA) {
      this.values++;
      if (this.depth === DEPTH_OF_ENTRIES) this.entries++;
    } else if (byte === OPEN_LIST || byte === OPEN_OBJECT) {
      this.containers++;
      this.depth++;
    } else if (byte === CLOSE_LIST || byte === CLOSE_OBJECT) {
      this.depth--;
    }
  }
}
