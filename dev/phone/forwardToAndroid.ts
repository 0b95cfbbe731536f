import { execa } from 'execa';
import which from 'which';
import { SetupError } from '../setupError';

/** Makes 127.0.0.1 on each attached phone or emulator reach these ports of this computer. */
export async function forwardToAndroid(ports: number[]): Promise<void> {
  if (!(await which('adb', { nothrow: true })))
    throw new SetupError("adb is missing. Put the Android SDK's platform-tools on your PATH.");

  const { stdout } = await execa`adb devices`;
  const serials = stdout.match(/^.+(?=\tdevice$)/gm);
  if (!serials)
    throw new SetupError('No Android device is ready. Start an emulator, or allow USB debugging.');

  for (const serial of serials) {
    for (const port of ports) await execa`adb -s ${serial} reverse tcp:${port} tcp:${port}`;
  }
}
