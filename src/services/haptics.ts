import { trigger } from 'react-native-haptic-feedback';

export function haptic(correct: boolean): void {
  trigger(correct ? 'notificationSuccess' : 'notificationError');
}
