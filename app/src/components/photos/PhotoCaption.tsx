import type { Entry } from '@spotting/core/entry/entry';
import { StyleSheet, View } from 'react-native';
import { useBusyAction } from '../../hooks/useBusyAction';
import { useRegistration } from '../../hooks/useRegistration';
import { t } from '../../i18n/t';
import { sharePhoto } from '../../store/photos/sharePhoto';
import { column, row, space } from '../../theme/tokens';
import AppText from '../basics/AppText';
import RegistrationText from '../basics/RegistrationText';
import IconButton from '../controls/IconButton';
import { aircraftLine, placeLine } from '../entries/entryLines';

interface Props {
  entry: Entry;
  photoId: string;
  onOpenEntry?: () => void;
}

/** Under a photo in the viewer: what, where and when, and Share. */
export default function PhotoCaption({ entry, photoId, onOpenEntry }: Props) {
  const registration = useRegistration(entry);
  const { busy, onPress } = useBusyAction(() => sharePhoto(entry, photoId));
  return (
    <View style={styles.caption}>
      <View style={styles.lines}>
        <RegistrationText color="onPhoto">{registration}</RegistrationText>
        <AppText variant="small" color="onPhoto" numberOfLines={1}>
          {aircraftLine(entry)}
        </AppText>
        <AppText variant="small" color="onPhoto" numberOfLines={1}>
          {placeLine(entry)}
        </AppText>
      </View>
      {onOpenEntry && (
        <IconButton
          icon="book-open"
          color="onPhoto"
          label={t('photoView.openEntry')}
          onPress={onOpenEntry}
        />
      )}
      <IconButton
        icon="share-square"
        color="onPhoto"
        label={t('photoView.share')}
        disabled={busy}
        onPress={onPress}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  caption: {
    ...column,
    ...row,
    paddingTop: space.sm,
    paddingLeft: space.gutter,
    paddingRight: space.sm,
  },
  lines: { flex: 1 },
});
