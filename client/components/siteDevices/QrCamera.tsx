import { Camera, CameraView } from 'expo-camera';
import { useEffect, useEffectEvent, useState } from 'react';
import { duringSystemScreen } from '@/services/systemScreen';

export type Facing = 'front' | 'back';

export interface QrCameraProps {
  facing: Facing;
  onScan(text: string): void;
  onFail(): void;
}

export function QrCamera({ facing, onScan, onFail }: QrCameraProps) {
  const [isAllowed, setAllowed] = useState(false);
  const fail = useEffectEvent(onFail);
  useEffect(() => {
    duringSystemScreen(() => Camera.requestCameraPermissionsAsync()).then(
      ({ granted }) => (granted ? setAllowed(true) : fail()),
      () => fail(),
    );
    // eslint-disable-next-line react-hooks/exhaustive-deps -- an effect event is not a dependency
  }, []);
  // The native view does not ask, and does not start later if it was mounted without the permission.
  if (!isAllowed) return null;
  return (
    <CameraView
      style={{ flex: 1 }}
      facing={facing}
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={({ data }) => onScan(data)}
      onMountError={onFail}
    />
  );
}
