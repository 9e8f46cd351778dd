import { outgoingFile } from '../storage/outgoingFile';

export async function shareCsv(name: string, text: string): Promise<void> {
  const file = outgoingFile(name, 'text/csv');
  file.append(text);
  await file.share();
}
