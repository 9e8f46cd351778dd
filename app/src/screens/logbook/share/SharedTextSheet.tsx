import { writeSharedList } from '@spotting/core/transfer/writeSharedList';
import { catalog } from '@spotting/data/catalog';
import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import AppText from '../../../components/basics/AppText';
import RegistrationText from '../../../components/basics/RegistrationText';
import Button from '../../../components/controls/Button';
import Card from '../../../components/layout/Card';
import Sheet from '../../../components/overlays/Sheet';
import { registrationOf } from '../../../hooks/useRegistration';
import { t } from '../../../i18n/t';
import type { LocalEntry } from '../../../services/logbook/localEntry';
import { isFirstSighting } from '../../../store/logbookStore';
import { CAN_SHARE, copyText, shareText } from '../../../store/shareText';
import { showError } from '../../../store/toastStore';
import { space } from '../../../theme/tokens';
import { closeSheet } from '../OpenSheet';

const PREVIEW_LINES = 14;

/** Spelt as the Logbook spells them, and turned round so that one minute's entries are in order too. */
function textOf(newestFirst: readonly LocalEntry[]): string {
  const spelt = newestFirst.map((entry) => ({ ...entry, registrationRaw: registrationOf(entry) }));
  return writeSharedList(spelt.reverse(), catalog, isFirstSighting);
}

/** Shows the start of the text, so that the user sees what others will. */
export default function SharedTextSheet({ entries }: { entries: readonly LocalEntry[] }) {
  const [text] = useState(() => textOf(entries));
  const lines = text.split('\n');
  const more = lines.length - PREVIEW_LINES;
  return (
    <Sheet visible title={t('share.title', { count: entries.length })} onClose={closeSheet}>
      <Card style={styles.card}>
        <ScrollView horizontal tabIndex={0} contentContainerStyle={styles.preview}>
          <RegistrationText variant="meta">
            {lines.slice(0, PREVIEW_LINES).join('\n')}
          </RegistrationText>
        </ScrollView>
      </Card>
      <AppText variant="small" color="muted">
        {more > 0 && `${t('share.moreLines', { count: more })} `}
        {t('share.hint')}
      </AppText>
      {CAN_SHARE && (
        <Button
          icon="share-square"
          label={t('share.send')}
          onPress={() => void shareText(text).catch(showError)}
        />
      )}
      <Button
        icon="copy"
        variant={CAN_SHARE ? 'secondary' : 'primary'}
        label={t('share.copy')}
        onPress={() => void copyText(text).then(closeSheet, showError)}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ card: { padding: 0 }, preview: { padding: space.card } });
