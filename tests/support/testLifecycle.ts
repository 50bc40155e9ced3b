import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 30_000 });

// Responses of a real server arrive at any time, and cannot be wrapped in `act`.
const logError = console.error;
console.error = (message, ...details) => {
  if (!String(message).includes('not wrapped in act')) logError(message, ...details);
};

// gluestack reads React Native's deprecated SafeAreaView when it is imported.
const logWarning = console.warn;
console.warn = (message, ...details) => {
  if (!String(message).startsWith('SafeAreaView has been')) logWarning(message, ...details);
};

beforeEach(() => AsyncStorage.clear());
