import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import SettingsGroup from '../../components/layout/SettingsGroup';
import SettingsRow from '../../components/layout/SettingsRow';
import Sheet from '../../components/overlays/Sheet';
import { useBusyAction } from '../../hooks/useBusyAction';
import { t } from '../../i18n/t';
import { reportAs } from '../../services/diagnostics/reportFailure';
import { confirm } from '../../store/dialogStore';
import { freePhotoSpace, measurePhotoSpace, usePhotoSpace } from '../../store/photos/photoSpace';
import { changePreferences, usePreferences } from '../../store/preferencesStore';
import { useIsPro, useSession } from '../../store/sessionStore';
import { syncNow } from '../../store/sync/syncStore';
import { showError, showToast } from '../../store/toastStore';
import { formatBytes } from '../../utils/formatNumber';
import { joinSentences } from '../../utils/joinText';

function change(setting: Parameters<typeof changePreferences>[0]): void {
  changePreferences(setting).catch(showError);
  void syncNow();
}

async function freeUpSpace(): Promise<void> {
  const question = { title: t('photoSpace.freeTitle'), message: t('photoSpace.freeMessage') };
  if (!(await confirm({ ...question, confirmLabel: t('photoSpace.free') }))) return;
  const { freed, kept } = await freePhotoSpace();
  const news = [
    freed > 0 ? t('photoSpace.freed', { count: freed }) : t('photoSpace.nothingFreed'),
    kept > 0 && t('photoSpace.kept', { count: kept }),
  ];
  showToast({ message: joinSentences(...news) });
}

/** What photos take on this phone, and when they travel. Hidden where there can be none. */
export default function PhotoSettings() {
  const hasAccount = useSession(({ user }) => user !== undefined);
  const isPro = useIsPro();
  const { photosOnMobileData, keepAllPhotos } = usePreferences();
  const { bytes, toDownload } = usePhotoSpace();
  const freeing = useBusyAction(freeUpSpace);
  const [isOpen, setOpen] = useState(false);
  const isFocused = useIsFocused();
  const isDownloading = keepAllPhotos && toDownload > 0;

  useEffect(() => {
    if (!isFocused) return;
    measurePhotoSpace().catch(reportAs('measuring photos'));
  }, [isFocused, isDownloading]);

  if (!hasAccount || (!isPro && bytes === 0)) return null;
  const title = t('photoSpace.title');
  const used = bytes > 0 ? t('photoSpace.used', { size: formatBytes(bytes) }) : undefined;
  return (
    <>
      <SettingsRow icon="images" label={title} detail={used} onPress={() => setOpen(true)} />
      <Sheet visible={isOpen} title={title} onClose={() => setOpen(false)}>
        <SettingsGroup>
          <SettingsRow
            icon="signal"
            label={t('photoSpace.mobileData')}
            detail={t(photosOnMobileData ? 'photoSpace.anyConnection' : 'photoSpace.wifiOnly')}
            checked={photosOnMobileData}
            onPress={() => change({ photosOnMobileData: !photosOnMobileData })}
          />
          <SettingsRow
            icon="cloud-download-alt"
            label={t('photoSpace.keepAll')}
            detail={
              isDownloading
                ? t('photoSpace.toDownload', { count: toDownload })
                : t(keepAllPhotos ? 'photoSpace.keepingAll' : 'photoSpace.onDemand')
            }
            checked={keepAllPhotos}
            onPress={() => change({ keepAllPhotos: !keepAllPhotos })}
          />
          {bytes > 0 && (
            <SettingsRow
              icon="broom"
              label={t('photoSpace.free')}
              detail={used}
              chevron={false}
              {...freeing}
            />
          )}
        </SettingsGroup>
      </Sheet>
    </>
  );
}
