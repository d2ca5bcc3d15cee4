import { MAX_COMMENT_LENGTH, type Task } from '@muster/contract';
import { Photo } from '@/components/files/Photo';
import { contentOf, EMPTY_DRAFT, MentionComposer, useMentionDraft } from '@/components/mentions';
import { IconButton, View } from '@/components/ui';
import { useCommentPhotos } from '@/hooks/tasks/useCommentPhotos';
import { queueChange } from '@/services/tasks/changes';

/** Takes the place of the action bar. What was written is kept when it is closed. */
export function CommentComposer({ task, onClose }: { task: Task; onClose(): void }) {
  const [draft, setDraft] = useMentionDraft(`task:${task.id}`);
  const { photos, hasRoom, add, remove, clear } = useCommentPhotos(task.id);
  const people = task.assignee && task.assignee.id !== task.creatorId ? [task.creator, task.assignee] : [task.creator];
  function send() {
    const { body, mentioned } = contentOf(draft);
    queueChange(task, { type: 'comment', body, mentioned, attachments: photos });
    setDraft(EMPTY_DRAFT);
    clear();
    onClose();
  }
  return (
    <MentionComposer
      autoFocus
      draft={draft}
      onChange={setDraft}
      {...(task.assigneeGroupId ? { groupId: task.assigneeGroupId } : { people })}
      placeholder="Add a comment"
      maxLength={MAX_COMMENT_LENGTH}
      ready={draft.text.trim() !== '' || photos.length > 0}
      onSend={send}
    >
      <View className="flex-row items-center">
        <IconButton
          name="photo-camera"
          color="muted"
          label="Take photo"
          disabled={!hasRoom}
          onPress={() => add('camera')}
        />
        <IconButton
          name="photo-library"
          color="muted"
          label="Choose a photo"
          disabled={!hasRoom}
          onPress={() => add('photo')}
        />
        <View className="flex-1" />
        <IconButton name="close" color="muted" label="Close the comment" onPress={onClose} />
      </View>
      {photos.length > 0 && (
        <View className="flex-row flex-wrap gap-2 px-2 pb-2">
          {photos.map((photo) => (
            <Photo key={photo.fileId} photo={photo} width={96} height={96} onRemove={() => remove(photo)} />
          ))}
        </View>
      )}
    </MentionComposer>
  );
}
