import type { InspectedPhoto } from '../../services/photos/inspectPhoto';

/** An address for a thumbnail. A phone's image view shrinks a file as it decodes it. */
export const useSmallCopy = ({ preview, uri }: InspectedPhoto): string | undefined =>
  preview ?? uri;
