import { Toast } from 'toastify-react-native';

export function toast(tone: 'success' | 'danger', message: string): void {
  const failure = tone === 'danger';
  Toast.show({
    type: failure ? 'error' : 'success',
    text1: message,
    visibilityTime: failure ? 6_000 : 2_500,
  });
}
