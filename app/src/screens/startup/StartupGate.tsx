import { useFonts } from 'expo-font';
import { hide as hideSplash } from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';
import CenteredPage from '../../components/layout/CenteredPage';
import ErrorState from '../../components/status/ErrorState';
import LoadingState from '../../components/status/LoadingState';
import StateCard from '../../components/status/StateCard';
import { t } from '../../i18n/t';
import { reportAs } from '../../services/diagnostics/reportFailure';
import { useLogbook } from '../../store/logbookStore';
import { loadPreferences } from '../../store/preferencesStore';
import { startApp } from '../../store/startApp';
import { BUNDLED_FONTS } from '../../theme/fonts';

/** Shows its children only once the logbook is open, so that nothing writes before that. */
export default function StartupGate({ children }: { children: ReactNode }) {
  const [fontsLoaded, fontError] = useFonts(BUNDLED_FONTS);
  const [preferencesRead, setPreferencesRead] = useState(false);
  const phase = useLogbook((logbook) => logbook.phase);
  const error = useLogbook((logbook) => logbook.error);
  const loading = phase === 'loading' || !preferencesRead || !(fontsLoaded || fontError);

  useEffect(() => {
    // The defaults will do if they cannot be read.
    void loadPreferences()
      .catch(reportAs('read the preferences'))
      .then(() => setPreferencesRead(true));
  }, []);

  useEffect(() => {
    if (!loading) hideSplash();
  }, [loading]);

  if (!loading && (phase === 'ready' || phase === 'switching')) return children;
  return (
    <CenteredPage>
      {loading ? (
        <LoadingState />
      ) : phase === 'openElsewhere' ? (
        <StateCard
          icon="clone"
          title={t('shell.openElsewhere')}
          message={t('shell.openElsewhereDetail')}
        />
      ) : (
        <ErrorState
          title={t('shell.loadFailed')}
          message={t('shell.loadFailedDetail', { reason: error ?? '' })}
          onRetry={() => void startApp()}
        />
      )}
    </CenteredPage>
  );
}
