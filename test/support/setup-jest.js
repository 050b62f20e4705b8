jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);

// expo-router/testing-library forces Reanimated's incomplete mock, on which sheets never open.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));
