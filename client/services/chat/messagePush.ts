import { chatRoutes, excerptOf, messagePath, type Message } from '@muster/contract';
import { isSwitchedOn } from '@/services/notifications/switches';
import { api } from '@/services/api';
import type { PushMessage } from '@/services/push/PushGateway';
import { onServerEvent } from '@/services/realtime/events';
import { useSession } from '@/stores/session';
import { joinDetails } from '@/utils/text';
import { cachedChat, readMarkOf, topicName } from './chatCache';

type Place = Pick<Message, 'conversationId' | 'topicId'>;
const placesOnScreen = new Set<Place>();

/** Holds back pushes for a topic that the person is looking at. Returns how to stop. */
export function watchTopic(place: Place): () => void {
  placesOnScreen.add(place);
  return () => void placesOnScreen.delete(place);
}

export const isMessageOnScreen = (id: string, link: string) =>
  [...placesOnScreen].some((place) => messagePath({ ...place, id }) === link);

function isWorthPushing(message: Message): boolean {
  const myId = useSession.getState().user?.id;
  if (!myId || message.senderId === myId || message.deleted || isMessageOnScreen(message.id, messagePath(message)))
    return false;
  // A mention, a reply or a missed call has a notification of its own.
  const isMention = message.mentions.includes(myId) && isSwitchedOn('mention');
  const isReply = message.quote?.sender.id === myId && isSwitchedOn('reply');
  return !isMention && !isReply && !message.callId;
}

async function pushFor(message: Message): Promise<PushMessage | undefined> {
  const { conversationId: id, topicId, sender } = message;
  const chat = cachedChat(id) ?? (await api(chatRoutes.get, { params: { id } }));
  if (chat.muted || message.seq <= readMarkOf(chat, topicId).readSeq) return undefined;
  return {
    id,
    title: chat.name ? joinDetails(chat.name, topicId && topicName(chat, topicId)) : sender.name,
    body: (chat.name ? `${sender.name}: ` : '') + excerptOf(message),
    link: messagePath(message),
    isAlert: false,
  };
}

/** Reports the latest unread message of each chat that is neither muted nor on screen. Returns how to stop. */
export function onMessagePush(handler: (push: PushMessage) => void): () => void {
  const latest = new Map<string, Message>();
  const heardFrom = new Set<string>();

  function release() {
    // A chat that cannot be loaded has been lost, or the connection has; either way there is nothing to open.
    for (const message of latest.values())
      pushFor(message).then(
        (push) => push && handler(push),
        () => {},
      );
    latest.clear();
  }

  function hold(message: Message) {
    heardFrom.add(message.conversationId);
    if (!isWorthPushing(message)) return;
    latest.set(message.conversationId, message);
    // After the rest of a catch-up, whose messages and read marks make one push or none. Not by a timer: Android
    // stops those while the app is out of sight.
    void Promise.resolve().then(release);
  }

  const stops = [
    onServerEvent('message:new', hold),
    // A chat that began while the socket was down arrives as a whole, with no event for its messages.
    onServerEvent('stream:gained', ({ stream }) => {
      const [kind, id] = stream.split(':');
      const message = kind === 'conversation' && id && !heardFrom.has(id) && cachedChat(id)?.lastMessage;
      if (message) hold(message);
    }),
    onServerEvent('message:update', ({ id, conversationId, deleted }) => {
      if (deleted && latest.get(conversationId)?.id === id) latest.delete(conversationId);
    }),
  ];
  return () => stops.forEach((stop) => stop());
}
