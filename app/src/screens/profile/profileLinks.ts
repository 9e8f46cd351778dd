import type { IconName } from '../../components/basics/Icon';
import { t } from '../../i18n/t';

interface ProfileLink {
  route: 'Badges' | 'Leaderboard' | 'Locations' | 'Import' | 'Export';
  icon: IconName;
  label: string;
}

/** The screens that Profile leads to, in the order shown. */
export const PROFILE_LINKS: ProfileLink[] = [
  { route: 'Badges', icon: 'medal', label: t('badges.title') },
  { route: 'Leaderboard', icon: 'trophy', label: t('leaderboard.title') },
  { route: 'Locations', icon: 'binoculars', label: t('locations.title') },
  { route: 'Import', icon: 'file-import', label: t('import.title') },
  { route: 'Export', icon: 'file-export', label: t('export.title') },
];
