import { File, Paths } from 'expo-file-system';

let fileCount = 0;

/** A file in the cache folder, where the camera and the manipulator leave theirs. */
export function cachedFile(content: string): string {
  const file = new File(Paths.cache, `image-${++fileCount}.jpg`);
  file.create();
  file.write(content);
  return file.uri;
}

/** In these tests an image's bytes are its size, such as `4000x3000`. */
export const pickedImage = (size = '4000x3000') => ({ canceled: false, assets: [{ uri: cachedFile(size) }] });

const keychain = new Map<string, string>();
export const secureStore = {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after-first-unlock-this-device-only',
  getItemAsync: jest.fn(async (key) => keychain.get(key) ?? null),
  setItemAsync: jest.fn(async (key, value) => void keychain.set(key, value)),
  deleteItemAsync: jest.fn(async (key) => void keychain.delete(key)),
};

export const FIX = { coords: { latitude: -33.9249, longitude: 18.4241, accuracy: 12 } };
export const location = {
  Accuracy: { High: 4 },
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
};

export const picker = {
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
};

export const manipulator = {
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate(uri: string) {
      let [width, height] = new File(uri).textSync().split('x').map(Number);
      const saveAsync = async ({ format, compress }) => ({
        uri: cachedFile(`${width}x${height} ${format} ${compress}`),
      });
      const context = {
        resize: (size) => (({ width, height } = size), context),
        renderAsync: async () => ({ width, height, saveAsync, release() {} }),
        release() {},
      };
      return context;
    },
  },
};

export function resetSensors(): void {
  keychain.clear();
  location.requestForegroundPermissionsAsync.mockReset().mockResolvedValue({ granted: true });
  location.getCurrentPositionAsync.mockReset().mockResolvedValue(FIX);
  picker.requestCameraPermissionsAsync.mockReset().mockResolvedValue({ granted: true });
  picker.launchCameraAsync.mockReset().mockImplementation(async () => pickedImage());
  picker.launchImageLibraryAsync.mockReset().mockImplementation(async () => pickedImage());
  picker.getPendingResultAsync.mockReset().mockResolvedValue(null);
}
