import type { IconName } from '../../components/Icon';
import { t } from '../../i18n/t';

interface ProfileLink {
  route: 'Badges' | 'Leaderboard' | 'Locations' | 'Import' | 'Export';
  icon: IconName;
  label: string;
}

/** The screens that Profile leads to, in the order shown. */
export const PROFILE_LINKS: ProfileLink[] = [
  { route: 'Locations', icon: 'binoculars', label: t('locations.title') },
];
