import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { reportAs } from '../diagnostics/reportFailure';

export const vibrate = (outcome: 'Success' | 'Error'): void =>
  void notificationAsync(NotificationFeedbackType[outcome]).catch(reportAs('vibrate'));
