/** With no time given, only long enough for the screen to draw and answer taps. */
export const pause = (ms = 0): Promise<void> => new Promise((resolve) => setTimeout(resolve, ms));
