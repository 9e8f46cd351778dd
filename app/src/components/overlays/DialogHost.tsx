import { ScrollView, View } from 'react-native';
import { t } from '../../i18n/t';
import { useDialogStore } from '../../store/dialogStore';
import { themedStyles } from '../../theme/themedStyles';
import { centered, radius, space } from '../../theme/tokens';
import AppText from '../basics/AppText';
import Button from '../controls/Button';
import Card from '../layout/Card';
import DialogWindow from './DialogWindow';

/** Draws what `confirm` and `choose` ask. `Alert.alert` shows nothing in a browser. */
export default function DialogHost() {
  const styles = useStyles();
  const dialog = useDialogStore((state) => state.dialog);
  if (!dialog) return null;
  const cancel = () => dialog.answer();
  return (
    <DialogWindow label={dialog.title} onClose={cancel}>
      <ScrollView
        style={styles.scrim}
        contentContainerStyle={styles.center}
        keyboardShouldPersistTaps="always"
      >
        {/* It takes the focus, so that a stray Enter presses no button. */}
        <Card tabIndex={-1} style={styles.dialog}>
          <AppText role="heading" variant="title">
            {dialog.title}
          </AppText>
          {dialog.message ? <AppText color="muted">{dialog.message}</AppText> : null}
          <View style={styles.buttons}>
            {dialog.choices.map(({ value, label, destructive }) => (
              <Button
                key={value}
                label={label}
                variant={destructive ? 'danger' : 'primary'}
                onPress={() => dialog.answer(value)}
              />
            ))}
            {dialog.cancelLabel !== null && (
              <Button
                label={dialog.cancelLabel ?? t('common.cancel')}
                variant="secondary"
                onPress={cancel}
              />
            )}
          </View>
        </Card>
      </ScrollView>
    </DialogWindow>
  );
}

const useStyles = themedStyles((palette) => ({
  scrim: { backgroundColor: palette.scrim },
  center: { ...centered, flexGrow: 1, padding: space.lg },
  dialog: {
    width: '100%',
    maxWidth: 400,
    gap: space.sm,
    padding: 20,
    borderRadius: radius.state,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  buttons: { gap: space.sm, marginTop: space.md },
}));
