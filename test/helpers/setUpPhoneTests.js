import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

setUpTests();
configure({ asyncUtilTimeout: 10_000 });

jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));

// A phone has no Buffer. When this library finds one, it assumes Node's full TextDecoder rather
// than Expo's UTF-8-only one, so the real module is loaded with Buffer hidden.
jest.mock('@exodus/bytes/encoding-lite.js', () => {
  const { Buffer } = globalThis;
  globalThis.Buffer = undefined;
  try {
    return jest.requireActual('@exodus/bytes/encoding-lite.js');
  } finally {
    globalThis.Buffer = Buffer;
  }
});
