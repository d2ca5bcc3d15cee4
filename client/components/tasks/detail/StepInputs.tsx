import { isOutOfRange, MAX_ATTACHMENTS, MAX_TEXT_ANSWER_LENGTH, type ChecklistItem, type Task } from '@muster/contract';
import { useEffect, useRef, useState } from 'react';
import { Photo } from '@/components/files/Photo';
import { excessLabel, rangeLabel, readingLabel } from '@/components/tasks/wording';
import { Button, FilledInput, Icon, IconButton, Text, View } from '@/components/ui';
import { useHoldPhoto } from '@/hooks/files/useHoldPhoto';
import { useMe } from '@/hooks/useMe';
import { queueAnswer, queuePhotoRemoval } from '@/services/tasks/changes';
import { readAnswer, saveTypedAnswer, typeAnswer, typedKey, useTypedAnswers } from '@/services/tasks/typedAnswers';
import { useSession } from '@/stores/session';
import { asTypedNumber, NUMBER_KEYS } from '@/utils/numbers';

interface Props {
  task: Task;
  step: ChecklistItem;
}

const PHOTO_SIZE = 104;

function OutOfRange({ step, value, note }: { step: ChecklistItem; value: number; note?: string }) {
  return (
    <View role="alert" className="flex-row items-center gap-1">
      <Icon name="warning" size={16} color="danger" />
      <Text size="detail" tone="danger" className="flex-1">
        {[`${excessLabel(step, value)}.`, note].filter(Boolean).join(' ')}
      </Text>
    </View>
  );
}

function whoIsTold(task: Task, viewerId: string, isSent: boolean): string | undefined {
  const told = isSent ? 'been told' : 'be told';
  if (task.assigneeGroupId) return `The people in charge ${isSent ? 'have' : 'will'} ${told}.`;
  return task.creatorId === viewerId ? undefined : `${task.creator.name} ${isSent ? 'has' : 'will'} ${told}.`;
}

function TypedInput({ task, step, byline }: Props & { byline: string }) {
  const viewerId = useMe().id;
  const typed = useTypedAnswers((all) => all[typedKey(task, step)]);
  const [isFocused, setFocused] = useState(false);
  const save = () => void saveTypedAnswer(task, step);
  // Going back does not blur the field.
  const latestSave = useRef(save);
  useEffect(() => void (latestSave.current = save));
  useEffect(() => () => void (useSession.getState().user?.id === viewerId && latestSave.current()), [viewerId]);
  const input = {
    'aria-label': step.text,
    value: typed ?? (typeof step.value === 'number' ? asTypedNumber(step.value) : (step.value ?? '')),
    returnKeyType: 'done',
    onChangeText: (text: string) => typeAnswer(task, step, text),
    onFocus: () => setFocused(true),
    onBlur: () => (setFocused(false), save()),
    onSubmitEditing: save,
  } as const;
  // This line is there from the first key, so that saving on blur moves nothing from under the finger.
  const note = typed === undefined ? byline : 'Not saved yet';
  const footer = !!note && (
    <Text size="detail" tone="muted">
      {note}
    </Text>
  );
  if (step.kind === 'text')
    return (
      <>
        <FilledInput {...input} placeholder="Write a note" maxLength={MAX_TEXT_ANSWER_LENGTH} />
        {footer}
      </>
    );

  const value = typed === undefined ? step.value : readAnswer(step, typed);
  const isUnreadable = value === undefined && !(isFocused && /^\W*$/.test(typed!));
  const isOutside = typeof value === 'number' && isOutOfRange(step, value);
  const isSent = task.checklist.some((stored) => stored.id === step.id && stored.value === value);
  const unit = step.unit ? (
    <Text tone="muted" className="pr-3">
      {step.unit}
    </Text>
  ) : undefined;
  return (
    <>
      <View className="flex-row items-center gap-3">
        <View className="w-40">
          <FilledInput {...input} {...NUMBER_KEYS} maxLength={20} invalid={isUnreadable || isOutside} trailing={unit} />
        </View>
        {!isOutside && (
          <Text size="detail" tone="muted" className="flex-1">
            {rangeLabel(step)}
          </Text>
        )}
      </View>
      {isOutside && <OutOfRange step={step} value={value} note={whoIsTold(task, viewerId, isSent)} />}
      {isUnreadable && (
        <Text role="alert" size="detail" tone="danger">
          Enter a number, such as {asTypedNumber(-2.5)}
        </Text>
      )}
      {footer}
    </>
  );
}

function PhotoInput({ task, step }: Props) {
  const add = useHoldPhoto((photo) => queueAnswer(task, step, { addPhotos: [photo] }));
  return (
    <>
      {step.done && (
        <View className="flex-row flex-wrap gap-2">
          {step.attachments.map((photo) => (
            <Photo
              key={photo.fileId}
              photo={photo}
              width={PHOTO_SIZE}
              height={PHOTO_SIZE}
              onRemove={() => queuePhotoRemoval(task, step, photo)}
            />
          ))}
        </View>
      )}
      {step.attachments.length < MAX_ATTACHMENTS && (
        <View className="flex-row items-center gap-1">
          <Button
            variant="secondary"
            icon="photo-camera"
            label={step.done ? 'Take another' : 'Take photo'}
            onPress={() => add('camera')}
          />
          <IconButton
            name="photo-library"
            color="muted"
            label={`Choose a photo for ${step.text}`}
            onPress={() => add('photo')}
          />
        </View>
      )}
    </>
  );
}

/** The control with which a number, a text or a photo is given. */
export const StepInput = (props: Props & { byline: string }) =>
  props.step.kind === 'photo' ? <PhotoInput {...props} /> : <TypedInput {...props} />;

/** The same answer for someone who only reads it. */
export function StepAnswerView({ step, large }: { step: ChecklistItem; large?: boolean }) {
  const { value, attachments } = step;
  if (attachments.length > 0) {
    const size = !large
      ? { width: PHOTO_SIZE, height: PHOTO_SIZE }
      : attachments.length === 1
        ? { width: 420, height: 260 }
        : { width: 170, height: 170 };
    return (
      <View className="flex-row flex-wrap gap-2">
        {attachments.map((photo) => (
          <Photo key={photo.fileId} photo={photo} {...size} />
        ))}
      </View>
    );
  }
  if (typeof value !== 'number') return value !== null && <Text selectable>{value}</Text>;
  return (
    <>
      <Text size="row" selectable>
        {readingLabel(value, step.unit)}
      </Text>
      {step.outOfRange && <OutOfRange step={step} value={value} />}
    </>
  );
}
