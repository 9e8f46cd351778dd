import { useLogbook } from '../../store/logbookStore';

/** How many of the listed entries the server refused. Deleted ones are not listed. */
export const useRefusedCount = (): number =>
  useLogbook(({ open }) =>
    open ? [...open.outbox.failed].filter((id) => !open.logbook.get(id)?.deletedAt).length : 0,
  );
