import { useState } from 'react';
import { Button, Notice, View } from '@/components/ui';
import { storedValue } from '@/services/storage/storedValue';
import { QrCamera, type Facing } from './QrCamera';

/** A tablet on a wall needs the front one. */
const storedFacing = storedValue<Facing>('device:badgeCamera');

export function BadgeScanner({ onScan }: { onScan(text: string): void }) {
  const [facing, setFacing] = useState(() => storedFacing.read() ?? 'front');
  const [hasFailed, setFailed] = useState(false);
  function switchCamera() {
    const other = facing === 'front' ? 'back' : 'front';
    storedFacing.write(other);
    setFacing(other);
    setFailed(false);
  }
  return (
    <>
      {hasFailed ? (
        <Notice text="Muster cannot use the camera. Allow it in this device's settings, or type your username." />
      ) : (
        <View className="aspect-square overflow-hidden rounded-xl bg-black">
          <QrCamera facing={facing} onScan={onScan} onFail={() => setFailed(true)} />
        </View>
      )}
      <Button variant="ghost" icon="cameraswitch" label="Use the other camera" onPress={switchCamera} />
    </>
  );
}
