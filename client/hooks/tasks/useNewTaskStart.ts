import { chatRoutes, directoryRoutes, excerptOf, MAX_TASK_TITLE_LENGTH } from '@muster/contract';
import { useApiQuery } from '@/hooks/useApiQuery';
import { cachedChat, chatTitle } from '@/services/chat/chatCache';
import { cachedItems } from '@/services/offline/cache';
import { BLANK_DRAFT, prefilledDraft, type TaskDraft } from '@/services/tasks/draft';

export type NewTaskParams = Partial<Record<'messageId' | 'conversationId' | 'assigneeUserId' | 'draft', string>>;

/** A message's first line is the title, and a message that says more is the description too. */
function draftFromMessage(text: string): Partial<TaskDraft> {
  const title = text
    .split('\n')[0]!
    .slice(0, MAX_TASK_TITLE_LENGTH)
    .replace(/\p{Cs}$/u, '');
  return { title, description: title === text ? '' : text };
}

/** What a new task starts from: a message, a chat, a person, or a draft from another screen. */
export function useNewTaskStart(params: NewTaskParams) {
  const prefilled = params.draft ? prefilledDraft.read() : undefined;
  const { messageId = prefilled?.messageId, conversationId = '', assigneeUserId = '' } = params;
  const person = useApiQuery(directoryRoutes.person, { params: { id: assigneeUserId } }, { enabled: !!assigneeUserId });
  const fetched = useApiQuery(
    chatRoutes.get,
    { params: { id: conversationId } },
    { keep: true, enabled: !!conversationId },
  );
  const loaded = messageId ? cachedItems(chatRoutes.messages).find(({ id }) => id === messageId) : undefined;
  const asked = useApiQuery(
    chatRoutes.message,
    { params: { id: messageId ?? '' } },
    { enabled: !!messageId && !loaded },
  );
  const message = loaded ?? asked.data;
  const chat = fetched.data ?? cachedChat(conversationId);
  const group = chat?.kind === 'group' ? { id: chat.id, name: chatTitle(chat), mode: 'anyone' as const } : null;
  const start = {
    ...BLANK_DRAFT,
    ...draftFromMessage(message ? message.body || excerptOf(message) : ''),
    assignee: { person: person.data, group },
    ...prefilled?.draft,
  };
  const isLoading = person.isLoading || asked.isLoading || (fetched.isLoading && !chat);
  return { isLoading, start, attachments: prefilled?.attachments, messageId: message?.id };
}
