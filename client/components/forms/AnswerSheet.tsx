import type { PersonRef } from '@muster/contract';
import { useState } from 'react';
import { Button, Notice, ScrollBody, Text, View } from '@/components/ui';
import { useFilling, type FillingOptions } from '@/hooks/forms/useFilling';
import { useMe } from '@/hooks/useMe';
import { AnswerField } from './AnswerField';

/** A form to fill in, new or from a draft. */
export function AnswerSheet({ title, approvers, ...form }: FillingOptions & { title: string; approvers: PersonRef[] }) {
  const me = useMe();
  const filling = useFilling(form);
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
          key={field.key}
          field={field}
          entry={filling.entries[field.key]}
          errors={filling.errors}
          onChange={(entry) => filling.enter(field.key, entry)}
          isBusy={uploading[field.key] ?? false}
          onBusy={(isBusy) => setUploading((all) => ({ ...all, [field.key]: isBusy }))}
        />
      ))}
      <Notice text={filling.problem} />
      <View className="flex-row gap-2 pt-2">
        <Button
          variant="secondary"
          label="Save draft"
          className="flex-1"
          disabled={isUploading}
          loading={filling.isSavingDraft}
          onPress={filling.saveDraft}
        />
        <Button
          label="Submit"
          className="flex-1"
          disabled={isUploading}
          loading={filling.isSubmitting}
          onPress={filling.submit}
        />
      </View>
    </ScrollBody>
  );
}
