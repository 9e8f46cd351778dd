import type { ZodType } from 'zod';
import { parseJson } from '../../utils/parseJson';
import { deviceStorage } from './deviceStorage';

/**
 * One small JSON value on this phone. `read` gives undefined when it is absent or damaged, and
 * rejects when storage could not be read, so that a caller never overwrites what it did not see.
 */
export function storedValue<Value>(key: string, schema: ZodType<Value>) {
  return {
    async read(): Promise<Value | undefined> {
      const [text] = await deviceStorage.getMany([key]);
      return text === undefined ? undefined : schema.safeParse(parseJson(text)).data;
    },
    write: (value: Value): Promise<void> => deviceStorage.set(key, JSON.stringify(value)),
    erase: (): Promise<void> => deviceStorage.removeMany([key]),
  };
}
