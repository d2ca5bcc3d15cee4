import { useEffect, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { webrtc, type NativeTrack } from '@/services/calls/device';
import { View } from '@/components/ui';

export interface TrackViewProps {
  track: MediaStreamTrack;
  label: string;
  /** The person's own picture is mirrored, and may lie over another. */
  isOwn?: boolean;
  fit?: 'cover' | 'contain';
}

/** Fills its parent with a video track. */
export function TrackView({ track, label, isOwn, fit = 'cover' }: TrackViewProps) {
  const { RTCView, MediaStream } = webrtc();
  const stream = useMemo(() => new MediaStream([track as unknown as NativeTrack]), [MediaStream, track]);
  useEffect(() => () => stream.release(false), [stream]);
  return (
    <View role="img" accessible aria-label={label} style={StyleSheet.absoluteFill}>
      <RTCView streamURL={stream.toURL()} objectFit={fit} mirror={isOwn} zOrder={isOwn ? 1 : 0} style={{ flex: 1 }} />
    </View>
  );
}
