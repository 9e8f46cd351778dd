import { useNavigation } from '@react-navigation/native';
import { pickShoot } from '../services/photos/shootPicker';
import { mayPickPhotos } from '../store/photos/photoAccess';
import { openReview } from '../store/photos/reviewFlow';
import { getIsPro } from '../store/sessionStore';
import { showError } from '../store/toastStore';

/** Opens the picker and then the review, for one day's entries or for whenever the photos are from. */
export function useAddPhotos(): (day?: string) => void {
  const navigation = useNavigation();
  async function addPhotos(day?: string) {
    if (!getIsPro()) return navigation.navigate('Paywall');
    const files = (await mayPickPhotos()) ? await pickShoot() : [];
    if (files.length === 0) return;
    const opening = openReview(files, day);
    navigation.navigate('PhotoReview', { day });
    await opening;
  }
  return (day) => void addPhotos(day).catch(showError);
}
