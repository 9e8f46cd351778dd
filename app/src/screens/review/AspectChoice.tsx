import { StyleSheet, View } from 'react-native';
import AppText from '../../components/basics/AppText';
import Tick from '../../components/controls/Tick';
import Touchable from '../../components/controls/Touchable';
import type { Fact } from '../../components/entries/entryFacts';
import PhotoThumbnail from '../../components/photos/PhotoThumbnail';
import { t } from '../../i18n/t';
import { useIsPro } from '../../store/sessionStore';
import { row, space } from '../../theme/tokens';

interface Props {
  fact: Fact;
  photoId?: string;
  checked: boolean;
  onPress: () => void;
}

/** What one version says of one field. A tap ticks it to be kept. */
export default function AspectChoice({ fact, photoId, checked, onPress }: Props) {
  const isPro = useIsPro();
  const value = fact.value || t('common.notSet');
  return (
    <Touchable
      role="radio"
      aria-checked={checked}
      aria-label={`${fact.label}: ${value}`}
      onPress={onPress}
      style={styles.choice}
    >
      <Tick checked={checked} />
      <View style={styles.words}>
        <AppText variant="meta" color="muted">
          {fact.label}
        </AppText>
        <AppText color={fact.value ? 'text' : 'muted'}>{value}</AppText>
      </View>
      {photoId && isPro && <PhotoThumbnail photoId={photoId} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  choice: { ...row, gap: space.md, paddingVertical: space.xs },
  words: { flex: 1, gap: 2 },
});
