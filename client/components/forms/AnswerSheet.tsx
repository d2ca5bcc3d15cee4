import type { PersonRef } from '@muster/contract';
import { useState } from 'react';
import { Button, Notice, ScrollBody, Text, View } from '@/components/ui';
import type { FormToFill } from '@/hooks/forms/useAnswers';
import { useSubmitForm } from '@/hooks/forms/useSubmitForm';
import { useMe } from '@/hooks/useMe';
import { AnswerField } from './AnswerField';

/** A form to fill in, new or from a draft. */
export function AnswerSheet({ title, approvers, ...form }: FormToFill & { title: string; approvers: PersonRef[] }) {
  const me = useMe();
  const answers = useSubmitForm(form);
  const [uploading, setUploading] = useState<Record<string, boolean>>({});
  const isUploading = Object.values(uploading).includes(true);
  const names = approvers.filter(({ id }) => id !== me.id).map(({ name }) => name);
  return (
    <ScrollBody>
      <View className="gap-1">
        <Text role="heading" size="title">
          {title}
        </Text>
        <Text tone="muted">
          {names.length > 0
            ? `Goes to ${names.join(', then ')} for approval.`
            : 'You are its only approver, so only other people can submit it.'}
        </Text>
      </View>
      {form.fields.map((field) => (
        <AnswerField
          // A list of files keeps its own state, so it starts afresh when the draft's files change.
          key={field.type === 'attachment' ? `${field.key}:${form.draft?.answers[field.key]}` : field.key}
          field={field}
          entry={answers.entries[field.key]}
          errors={answers.errors}
          onChange={(entry) => answers.enter(field.key, entry)}
          listName={`form:${form.draft?.id ?? form.templateId}:${field.key}`}
          isBusy={uploading[field.key] ?? false}
          onBusy={(isBusy) => setUploading((all) => ({ ...all, [field.key]: isBusy }))}
        />
      ))}
      <Notice text={answers.problem} />
      {answers.canCopy && (
        <Button
          variant="secondary"
          label="Copy my answers to a new draft"
          loading={answers.sending === 'copy'}
          onPress={() => answers.send('copy')}
        />
      )}
      <View className="flex-row gap-2 pt-2">
        <Button
          variant="secondary"
          label="Save draft"
          className="flex-1"
          disabled={isUploading}
          loading={answers.sending === 'saveDraft'}
          onPress={() => answers.send('saveDraft')}
        />
        <Button
          label="Submit"
          className="flex-1"
          disabled={isUploading}
          loading={answers.sending === 'submit'}
          onPress={() => answers.send('submit')}
        />
      </View>
    </ScrollBody>
  );
}
