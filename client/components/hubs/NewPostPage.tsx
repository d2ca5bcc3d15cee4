import { MAX_SURVEY_OPTIONS, MIN_SURVEY_OPTIONS } from '@muster/contract';
import { useLocalSearchParams } from 'expo-router';
import { OptionsEditor } from '@/components/forms/OptionsEditor';
import { Button, DateField, Notice, PageHeader, Screen, ScrollBody, Segmented, TextField } from '@/components/ui';
import { useCreatePost } from '@/hooks/hubs/useCreatePost';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { POST_TYPE_LABELS } from './wording';

const BODY_LABELS = { question: 'Your question', survey: 'What are people voting on?', content: 'What to share' };

export function NewPostPage() {
  const { id: hubId } = useLocalSearchParams<{ id: string }>();
  const form = useCreatePost(hubId);
  const { type, body, options, closesAt } = form.values;
  useLeaveGuard(form.isDirty && [body, ...options].some(Boolean));
  return (
    <Screen header={<PageHeader title="New post" back={`/hubs/${hubId}`} />}>
      <ScrollBody>
        <Segmented
          label="Kind of post"
          options={POST_TYPE_LABELS}
          value={type}
          onChange={(chosen) => form.set({ type: chosen })}
        />
        <TextField multiline autoFocus label={BODY_LABELS[type]} {...form.field('body')} />
        {type === 'survey' && (
          <>
            <OptionsEditor
              options={options}
              min={MIN_SURVEY_OPTIONS}
              max={MAX_SURVEY_OPTIONS}
              errors={form.errors}
              path="options"
              onChange={(changed) => form.set({ options: changed })}
            />
            <DateField
              label="Closing date (optional)"
              placeholder="Stays open"
              hint="Voting closes at the end of this day."
              shortcuts={{ Tomorrow: 1, 'In a week': 7 }}
              value={closesAt}
              error={form.errors.closesAt}
              onChange={(day) => form.set({ closesAt: day })}
            />
            <Notice variant="info" text="Only people who vote see the results, and that includes you." />
          </>
        )}
        <Notice text={form.problem} />
        <Button label="Post" loading={form.isPending} onPress={form.submit} />
      </ScrollBody>
    </Screen>
  );
}
