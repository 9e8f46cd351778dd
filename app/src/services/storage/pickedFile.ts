/** What a picker hands over. A browser gives the file itself as well. */
export interface PickedFile {
  uri: string;
  name: string;
  file?: Blob;
}
