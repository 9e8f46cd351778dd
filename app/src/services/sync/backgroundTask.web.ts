/** A browser runs nothing for a closed tab. */
export const runInBackground = async (): Promise<void> => undefined;
