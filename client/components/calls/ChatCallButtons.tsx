import type { Chat } from '@muster/contract';

export function ChatCallButtons(_props: { chat: Chat }) {
  return null;
}
