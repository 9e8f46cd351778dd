import sharp from 'sharp';
import type { Phone } from './phone';

export interface PickedFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

/** An airliner from edge to edge, so that any cropping shows. `livery` colours its tail. */
function scene(livery: number) {
  const raw = { width: 90, height: 60, channels: 3 as const };
  const pixels = Array.from({ length: raw.width * raw.height }, (_, at) => {
    const [x, y] = [at % raw.width, Math.floor(at / raw.width)];
    if (Math.hypot((x - 45) / 43, (y - 32) / 5) < 1) return [250, 250, 250];
    const isTail = y > 14 && y < 30 && x < 86 && x + y > 96;
    return isTail ? [livery % 256, (livery * 7) % 128, 90] : [80 + y, 140 + y, 220];
  });
  return sharp(Buffer.from(pixels.flat()), { raw });
}

/** A camera's JPEG. `takenAt` is what its clock showed, as YYYY-MM-DDTHH:mm:ss. */
export async function cameraJpeg(
  name: string,
  takenAt: string,
  livery = 0,
  width = 300,
): Promise<PickedFile> {
  const DateTimeOriginal = takenAt.replaceAll('-', ':').replace('T', ' ');
  const buffer = await scene(livery)
    .resize(width)
    .withExif({ IFD0: { Model: 'Canon EOS R7' }, IFD2: { DateTimeOriginal, ImageUniqueID: name } })
    .jpeg()
    .toBuffer();
  return { name, mimeType: 'image/jpeg', buffer };
}

/** Taps a control that opens the picker, and picks. */
export async function pickWith(
  phone: Phone,
  control: string | RegExp,
  files: PickedFile[] | string[],
) {
  const chooser = phone.page.waitForEvent('filechooser');
  await phone.tap(control);
  await (await chooser).setFiles(files);
}

/** Starts on the Logbook, whose first day gets the photos. */
export async function addDayPhotos(phone: Phone, files: PickedFile[] | string[]) {
  await phone
    .button(/^Actions for /)
    .first()
    .click();
  await pickWith(phone, 'Add photos', files);
}
