// A browser makes room for the keyboard by itself. The library does nothing there, and would bring
// Reanimated into the first script.
export { Fragment as KeyboardProvider } from 'react';
export {
  View as KeyboardAvoidingView,
  ScrollView as KeyboardAwareScrollView,
  View as KeyboardStickyView,
} from 'react-native';
