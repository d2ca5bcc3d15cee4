import { isOnCall, MAX_VIDEOS, type Attendee, type Call } from '@muster/contract';
import { ScrollView } from 'react-native';
import { ExternalBadge } from '@/components/directory/PersonRow';
import { Avatar, Icon, Text, View } from '@/components/ui';
import { useMe } from '@/hooks/useMe';
import { useWide } from '@/hooks/useWide';
import { othersIn } from '@/services/calls/wording';
import { useCallStore, type RemoteMedia } from '@/stores/call';
import { TrackView } from './TrackView';

function Tile({ attendee, media, isSmall }: { attendee: Attendee; media?: RemoteMedia; isSmall: boolean }) {
  const { person, status, muted, camera } = attendee;
  // Filling a wide tile with a phone's upright picture would cut off most of the face.
  const fit = useWide() ? 'contain' : 'cover';
  const waiting = status === 'ringing' ? 'Ringing…' : !media?.isConnected && 'Connecting…';
  return (
    <View className="flex-1 items-center justify-center gap-2 overflow-hidden rounded-xl bg-field">
      <Avatar of={person} size={isSmall ? 48 : 96} />
      {waiting && (
        <Text size="detail" tone="muted">
          {waiting}
        </Text>
      )}
      {!waiting && camera && media?.video && (
        <TrackView fit={fit} track={media.video} label={`Video of ${person.name}`} />
      )}
      <View className="absolute inset-x-2 bottom-2 flex-row">
        <View className="shrink flex-row items-center gap-1 rounded-lg bg-base px-2 py-1">
          {muted && (
            <View role="img" accessible aria-label={`${person.name} is muted`}>
              <Icon name="mic-off" size={16} color="danger" />
            </View>
          )}
          <Text size="detail" numberOfLines={1} className="shrink">
            {person.name}
          </Text>
          <ExternalBadge person={person} />
        </View>
      </View>
    </View>
  );
}

/** Those for whom there is no tile. */
function Audience({ attendees }: { attendees: Attendee[] }) {
  return (
    <ScrollView horizontal tabIndex={0} className="shrink-0 grow-0" contentContainerClassName="gap-2 p-1">
      {attendees.map(({ person, status }) => (
        <View key={person.id} className="flex-row items-center gap-2 rounded-full bg-field py-1 pl-1 pr-3">
          <Avatar of={person} size={28} />
          <Text size="detail">{status === 'ringing' ? `${person.name} (ringing)` : person.name}</Text>
        </View>
      ))}
    </ScrollView>
  );
}

export function TileGrid({ call }: { call: Call }) {
  const me = useMe();
  const wide = useWide();
  const { remote, camera } = useCallStore();
  const others = othersIn(call, me.id).filter(isOnCall);
  const claim = ({ person, status }: Attendee) => (remote[person.id] ? 2 : Number(status === 'joined'));
  const tiled = new Set([...others].sort((a, b) => claim(b) - claim(a)).slice(0, MAX_VIDEOS));
  // With many tiles an inset would hide one, so the own picture takes a place among them.
  const isInset = tiled.size <= 2;
  const cells = tiled.size + Number(camera !== null && !isInset);
  const columns = wide ? Math.ceil(Math.sqrt(cells)) : Math.min(cells, cells > 2 ? 2 : 1);
  const cell = { width: `${100 / columns}%`, height: `${100 / Math.ceil(cells / columns)}%` } as const;
  return (
    <View className="-m-1 flex-1">
      <View className="flex-1 flex-row flex-wrap justify-center">
        {others
          .filter((attendee) => tiled.has(attendee))
          .map((attendee) => (
            <View key={attendee.person.id} className="p-1" style={cell}>
              <Tile
                attendee={attendee}
                media={remote[attendee.person.id]}
                isSmall={cells > 2 && (!wide || cells > 6)}
              />
            </View>
          ))}
        {camera && (
          <View
            className={isInset ? 'absolute right-3 top-3' : 'p-1'}
            style={isInset ? { width: 100, height: 140 } : cell}
          >
            <View className="flex-1 overflow-hidden rounded-xl border-2 border-base bg-field">
              <TrackView isOwn track={camera} label="Your video" />
            </View>
          </View>
        )}
      </View>
      {others.length > tiled.size && <Audience attendees={others.filter((attendee) => !tiled.has(attendee))} />}
    </View>
  );
}
