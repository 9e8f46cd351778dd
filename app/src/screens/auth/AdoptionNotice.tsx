import { useQuery } from '@tanstack/react-query';
import Notice from '../../components/status/Notice';
import { t } from '../../i18n/t';
import { readDrafts } from '../../services/editor/draftShelf';
import { useTrackedAirlineIds } from '../../store/fleets/trackedFleetStore';
import { useHomeAirport } from '../../store/homeAirportStore';
import { getRecentlyDeleted, useLogbook } from '../../store/logbookStore';
import { formatList } from '../../utils/formatList';

function SignedOutBelongings() {
  const entries = useLogbook((logbook) => logbook.entries.length);
  const hasBin = useLogbook(() => getRecentlyDeleted().length > 0);
  const fleets = useTrackedAirlineIds().length;
  const home = useHomeAirport();
  const { data: drafts = 0 } = useQuery({
    queryKey: ['signedOutDrafts'],
    queryFn: async () => (await readDrafts(undefined)).length,
  });

  const things = formatList([
    drafts > 0 && t('account.drafts', { count: drafts }),
    fleets > 0 && t('account.trackedFleets', { count: fleets }),
    home && t('account.homeAirport'),
  ]);
  const sentences = [
    entries > 0 && t('auth.adopts', { count: entries }),
    things && t('account.adoptsMore', { things }),
    hasBin && t('account.adoptsNoBin'),
  ].filter(Boolean);
  return sentences.length > 0 && <Notice message={sentences.join(' ')} />;
}

/** Says what signing in moves into the account. It belongs on every screen that signs in. */
export default function AdoptionNotice() {
  const isSignedOut = useLogbook(({ phase, open }) => phase === 'ready' && !open?.userId);
  return isSignedOut && <SignedOutBelongings />;
}
