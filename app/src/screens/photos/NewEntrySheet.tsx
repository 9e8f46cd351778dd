import { useRef, useState } from 'react';
import { View, type TextInput } from 'react-native';
import Button from '../../components/controls/Button';
import IconButton from '../../components/controls/IconButton';
import Sheet from '../../components/overlays/Sheet';
import { t } from '../../i18n/t';
import type { Review } from '../../services/photos/review';
import { confirmDiscard } from '../../store/dialogStore';
import { planPhotoDraft, startPhotoDraft } from '../../store/photos/photoDraft';
import { themedStyles } from '../../theme/themedStyles';
import { radius, space } from '../../theme/tokens';
import { EditorContext } from '../editor/editorContext';
import IdentityTiles from '../editor/IdentityTiles';
import OtherVersions from '../editor/OtherVersions';
import RegistrationField from '../editor/RegistrationField';
import WhenFields from '../editor/WhenFields';
import EnlargedPhoto from './EnlargedPhoto';

interface Props {
  review: Review;
  photos: readonly number[];
  /** On to the next burst that has no entry. */
  onNext: () => void;
  onClose: () => void;
}

/** The editor's first fields under an enlarged photo, for one burst after another. */
export default function NewEntrySheet({ review, photos, onNext, onClose }: Props) {
  const styles = useStyles();
  const registration = useRef<TextInput>(null);
  const start = () => ({ photos, session: startPhotoDraft(review, photos), frame: 0 });
  const [shown, setShown] = useState(start);
  // The sheet stays mounted from burst to burst, so that the keyboard stays up.
  if (shown.photos !== photos) setShown(start());
  const { session, frame } = shown;
  const photo = review.photos[photos[frame] ?? -1];

  function add() {
    if (planPhotoDraft(session, photos)) onNext();
    registration.current?.focus();
  }
  const unlessTyped = (leave: () => void) => async () => {
    if (!session.drafts.hasChanges || (await confirmDiscard({ title: t('photos.discardEntry') })))
      leave();
  };

  return (
    <Sheet visible title={t('photos.newEntry')} onClose={unlessTyped(onClose)}>
      <View>
        {photo && <EnlargedPhoto photo={photo} />}
        {photos.length > 1 && (
          <IconButton
            repeats
            icon="chevron-right"
            label={t('photoView.next')}
            onPress={() => setShown({ ...shown, frame: (frame + 1) % photos.length })}
            style={styles.next}
          />
        )}
      </View>
      <EditorContext value={session}>
        <RegistrationField ref={registration} onSubmit={add} />
        <IdentityTiles />
        <OtherVersions />
        <WhenFields />
      </EditorContext>
      <View style={styles.buttons}>
        <Button variant="secondary" label={t('photos.skip')} onPress={unlessTyped(onNext)} />
        <Button icon="plus" label={t('photos.addAndNext')} onPress={add} style={styles.main} />
      </View>
    </Sheet>
  );
}

const useStyles = themedStyles((palette) => ({
  buttons: { flexDirection: 'row', gap: space.sm },
  main: { flex: 1 },
  next: {
    position: 'absolute',
    right: space.sm,
    bottom: space.sm,
    borderRadius: radius.round,
    backgroundColor: palette.surface,
  },
}));
