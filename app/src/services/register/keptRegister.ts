import { packedRegisterSchema, type PackedRegister } from '@spotting/core/register/packedRegister';
import { registerInfoSchema, type RegisterInfo } from '@spotting/core/wire/register';
import { z } from 'zod';
import { parseJson } from '../../utils/parseJson';
import { deviceStorage } from '../storage/deviceStorage';
import { storedValue } from '../storage/storedValue';

/** At three bytes a character, still under Android's limit of 2 MB for one value. */
const PART_CHARACTERS = 500_000;

const contentsSchema = z.object({
  info: registerInfoSchema,
  /** A new register is written to the other shelf, so the old one is whole until it is in place. */
  shelf: z.enum(['a', 'b']),
  parts: z.number(),
});
type Contents = z.infer<typeof contentsSchema>;

const contents = storedValue('register/contents', contentsSchema);

const partKeys = ({ shelf, parts }: Contents) =>
  Array.from({ length: parts }, (_, part) => `register/${shelf}/${part}`);

/** Undefined when there is none or it is damaged, so that it is downloaded again. */
export async function readKeptRegister() {
  const kept = await contents.read();
  if (!kept) return undefined;
  const text = (await deviceStorage.getMany(partKeys(kept))).join('');
  const packed = packedRegisterSchema.safeParse(parseJson(text)).data;
  return packed && { info: kept.info, packed };
}

export async function keepRegister(info: RegisterInfo, packed: PackedRegister): Promise<void> {
  const old = await contents.read();
  const text = JSON.stringify(packed);
  const next: Contents = {
    info,
    shelf: old?.shelf === 'a' ? 'b' : 'a',
    parts: Math.ceil(text.length / PART_CHARACTERS),
  };
  for (const [part, key] of partKeys(next).entries()) {
    await deviceStorage.set(key, text.slice(part * PART_CHARACTERS, (part + 1) * PART_CHARACTERS));
  }
  await contents.write(next);
  if (old) await deviceStorage.removeMany(partKeys(old));
}

/** For the same aircraft under a new credit. */
export async function keepRegisterInfo(info: RegisterInfo): Promise<void> {
  const kept = await contents.read();
  if (kept) await contents.write({ ...kept, info });
}

export async function eraseKeptRegister(): Promise<void> {
  const kept = await contents.read();
  await contents.erase();
  if (kept) await deviceStorage.removeMany(partKeys(kept));
}
