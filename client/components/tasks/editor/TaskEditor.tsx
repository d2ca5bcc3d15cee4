import { chatRoutes, directoryRoutes, excerptOf, MAX_TASK_TITLE_LENGTH } from '@muster/contract';
import { useLocalSearchParams } from 'expo-router';
import { Loaded, PageHeader, Screen, Spinner } from '@/components/ui';
import { useTask } from '@/hooks/tasks/useTask';
import { useApiQuery } from '@/hooks/useApiQuery';
import { cachedChat, chatTitle } from '@/services/chat/chatCache';
import { cachedItems } from '@/services/offline/cache';
import { BLANK_DRAFT, draftOf, prefilledDraft, type TaskDraft } from '@/services/tasks/draft';
import { TaskForm } from './TaskForm';

type Opening = Partial<Record<'messageId' | 'conversationId' | 'assigneeUserId' | 'draft', string>>;

/** A message's first line is the title, and a message that says more is the description too. */
function wordsFrom(text: string): Partial<TaskDraft> {
  const title = text
    .split('\n')[0]!
    .slice(0, MAX_TASK_TITLE_LENGTH)
    .replace(/\p{Cs}$/u, '');
  return { title, description: title === text ? '' : text };
}

export function NewTask() {
  const opening = useLocalSearchParams<Opening>();
  const prefilled = opening.draft ? prefilledDraft.read() : undefined;
  const { messageId = prefilled?.messageId, conversationId = '', assigneeUserId = '' } = opening;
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
  const start = prefilled?.draft ?? {
    ...BLANK_DRAFT,
    ...wordsFrom(message ? message.body || excerptOf(message) : ''),
    assignee: { person: person.data, group },
  };
  return (
    <Screen header={<PageHeader title="New task" back="/tasks" besideList />}>
      {person.isLoading || asked.isLoading || (fetched.isLoading && !chat) ? (
        <Spinner />
      ) : (
        <TaskForm
          key={JSON.stringify(opening)}
          start={start}
          attachments={prefilled?.attachments}
          messageId={message?.id}
          isPrefilled={!!opening.draft}
        />
      )}
    </Screen>
  );
}

export function EditTask() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Screen header={<PageHeader title="Edit task" back={`/tasks/${id}`} />}>
      <Loaded query={useTask(id)}>{(task) => <TaskForm key={task.id} start={draftOf(task)} task={task} />}</Loaded>
    </Screen>
  );
}
