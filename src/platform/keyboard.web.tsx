// The browser itself scrolls the focused input above the on-screen keyboard.
export { ScrollView as KeyboardScrollView, View as KeyboardFooter } from 'react-native';
