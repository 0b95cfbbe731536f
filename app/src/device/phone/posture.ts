import { hasSystemFeature } from 'react-native-device-info';

export async function posture(): Promise<'phone' | 'foldable'> {
  return (await hasSystemFeature('android.hardware.sensor.hinge_angle')) ? 'foldable' : 'phone';
}
