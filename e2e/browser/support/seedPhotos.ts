import { photoForm, sampleJpeg } from '../../../server/test/sampleEntries';
import type { TestUser } from '../../../server/test/testClient';

const COLOURS = ['steelblue', 'tomato', 'seagreen', 'goldenrod', 'orchid', 'slategray'];

/** Uploads a 900 x 600 photo for each id. */
export async function seedPhotos(user: TestUser, entryId: string, photoIds: string[]) {
  for (const [index, id] of photoIds.entries()) {
    const jpeg = await sampleJpeg(900, 600, COLOURS[index % COLOURS.length]);
    const { status } = await user.post('/photos', photoForm({ id, entryId }, jpeg));
    if (status !== 200) throw new Error(`Could not seed a photo: ${status}`);
  }
}
