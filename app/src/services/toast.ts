import Toast from 'react-native-toast-message';

export interface ToastAction {
  label: string;
  onPress(): void;
}

export function toast(text: string, action?: ToastAction): void {
  Toast.show({
    type: 'info',
    text1: text,
    props: { action },
    visibilityTime: action ? 8_000 : 4_000,
  });
}
