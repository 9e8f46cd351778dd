/** A browser runs nothing for a closed tab. */
export const runInBackground = async (_work: () => Promise<boolean>): Promise<void> => undefined;
