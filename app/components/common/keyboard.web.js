// Browsers make room for the keyboard themselves, and this keeps reanimated out of the web bundle.
export { Fragment as KeyboardProvider } from 'react';
export { View as KeyboardAvoidingView } from 'react-native';
