import { useEffect, useRef } from 'react';
import type { TrackViewProps } from './TrackView';

export function TrackView({ track, label, isOwn, fit = 'cover' }: TrackViewProps) {
  const video = useRef<HTMLVideoElement>(null);
  useEffect(() => {
    video.current!.srcObject = new MediaStream([track]);
  }, [track]);
  return (
    <video
      ref={video}
      aria-label={label}
      autoPlay
      playsInline
      muted
      style={{
        position: 'absolute',
        inset: 0,
        width: '100%',
        height: '100%',
        objectFit: fit,
        background: 'black',
        transform: isOwn ? 'scaleX(-1)' : undefined,
      }}
    />
  );
}
