import { isUnidentified } from '@spotting/core/entry/aircraft';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/basics/AppText';
import RegistrationText from '../../components/basics/RegistrationText';
import { FACTS } from '../../components/entries/entryFacts';
import StatusTag from '../../components/status/StatusTag';
import { useRegistration } from '../../hooks/useRegistration';
import { useIsFirstSighting } from '../../hooks/useSightingsOf';
import { t } from '../../i18n/t';
import type { LocalEntry } from '../../services/logbook/localEntry';
import { row, space } from '../../theme/tokens';
import { operatorLabel } from '../../utils/referenceNames';

/** Which aircraft it is. */
export default function EntryHeading({ entry }: { entry: LocalEntry }) {
  const registration = useRegistration(entry);
  const isNew = useIsFirstSighting(entry);
  const operator = operatorLabel(entry);
  return (
    <View>
      <View style={styles.name}>
        <RegistrationText
          role="heading"
          aria-level={2}
          variant="hero"
          color={isUnidentified(entry) ? 'muted' : 'text'}
          selectable
          style={styles.registration}
        >
          {registration}
        </RegistrationText>
        {isNew && <StatusTag tone="accent" label={t('entry.new')} />}
      </View>
      <AppText variant="title" selectable>
        {FACTS.aircraftTypeCode(entry).value}
      </AppText>
      {operator ? (
        <AppText color="muted" selectable>
          {operator}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  name: { ...row, flexWrap: 'wrap', columnGap: space.md, marginBottom: space.xs },
  registration: { flexShrink: 1 },
});
