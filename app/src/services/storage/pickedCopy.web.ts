export const discardPickedCopy = (uri: string): void => URL.revokeObjectURL(uri);
