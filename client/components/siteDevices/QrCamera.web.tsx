import readQrCode from 'jsqr';
import { useEffect, useEffectEvent, useRef } from 'react';
import type { QrCameraProps } from './QrCamera';

const LOOK_EVERY_MS = 150;
const MAX_WIDTH = 640;

function codeIn(video: HTMLVideoElement, canvas: HTMLCanvasElement): string | undefined {
  if (video.readyState < video.HAVE_CURRENT_DATA) return undefined;
  const width = (canvas.width = Math.min(MAX_WIDTH, video.videoWidth));
  const height = (canvas.height = Math.round((video.videoHeight * width) / video.videoWidth));
  const frame = canvas.getContext('2d', { willReadFrequently: true })!;
  frame.drawImage(video, 0, 0, width, height);
  return readQrCode(frame.getImageData(0, 0, width, height).data, width, height)?.data;
}

/** In a browser expo-camera fetches its decoder from a public CDN, and Muster calls nobody. */
export function QrCamera({ facing, onScan, onFail }: QrCameraProps) {
  const video = useRef<HTMLVideoElement>(null);
  const scan = useEffectEvent(onScan);
  const fail = useEffectEvent(onFail);

  useEffect(() => {
    const [element, canvas] = [video.current!, document.createElement('canvas')];
    // Without HTTPS there is no `mediaDevices`, which fails here like a refusal.
    const open = async () =>
      navigator.mediaDevices.getUserMedia({ video: { facingMode: facing === 'front' ? 'user' : 'environment' } });
    const opening = open().then(
      (stream) => (element.srcObject = stream),
      () => fail(),
    );
    const timer = setInterval(() => {
      const text = codeIn(element, canvas);
      if (text) scan(text);
    }, LOOK_EVERY_MS);
    return () => {
      clearInterval(timer);
      void opening.then((stream) => stream?.getTracks().forEach((track) => track.stop()));
    };
    // eslint-disable-next-line react-hooks/exhaustive-deps -- an effect event is not a dependency
  }, [facing]);

  const style = { width: '100%', height: '100%', objectFit: 'cover', scale: facing === 'front' ? '-1 1' : '' } as const;
  return <video ref={video} autoPlay muted playsInline aria-label="Camera" style={style} />;
}
