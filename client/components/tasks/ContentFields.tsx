import { MAX_CHECKLIST_ITEMS, MAX_STEP_LENGTH, type Step, type TaskPriority } from '@muster/contract';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { View } from 'react-native';
import { Button, FieldFrame, IconButton, SearchField, Segmented } from '@/components/ui';
import { PRIORITY_LABELS } from './wording';

export function PriorityField({ value, onChange }: { value: TaskPriority; onChange(priority: TaskPriority): void }) {
  return (
    <FieldFrame label="Priority">
      <Segmented label="Priority" options={PRIORITY_LABELS} value={value} onChange={onChange} />
    </FieldFrame>
  );
}

export function ChecklistField({ steps, onChange }: { steps: Step[]; onChange(steps: Step[]): void }) {
  const [addedId, setAddedId] = useState<string>();
  const hasRoom = steps.length < MAX_CHECKLIST_ITEMS;
  const placing = (step: Step, at: number) => {
    const others = steps.filter(({ id }) => id !== step.id);
    return [...others.slice(0, at), step, ...others.slice(at)];
  };
  function addAt(at: number) {
    const step = { id: randomUUID(), text: '' };
    setAddedId(step.id);
    onChange(placing(step, at));
  }
  const error = steps.some(({ text }) => text.trim().length > MAX_STEP_LENGTH)
    ? `Use at most ${MAX_STEP_LENGTH} characters in a step`
    : undefined;
  return (
    <FieldFrame label="Checklist" error={error}>
      {steps.map((step, at) => {
        const name = `step ${at + 1}`;
        const button = { size: 20, colour: 'muted' } as const;
        return (
          <View key={step.id} className="flex-row items-center">
            <View className="flex-1">
              <SearchField
                autoCorrect
                icon="check-box-outline-blank"
                label={`Step ${at + 1}`}
                returnKeyType="next"
                autoFocus={step.id === addedId}
                value={step.text}
                onChangeText={(text) => onChange(placing({ ...step, text }, at))}
                onSubmitEditing={() => hasRoom && step.text.trim() && addAt(at + 1)}
              />
            </View>
            <IconButton
              {...button}
              name="arrow-upward"
              label={`Move ${name} up`}
              disabled={at === 0}
              onPress={() => onChange(placing(step, at - 1))}
            />
            <IconButton
              {...button}
              name="arrow-downward"
              label={`Move ${name} down`}
              disabled={at === steps.length - 1}
              onPress={() => onChange(placing(step, at + 1))}
            />
            <IconButton
              {...button}
              name="close"
              label={`Remove ${name}`}
              onPress={() => onChange(steps.filter((other) => other !== step))}
            />
          </View>
        );
      })}
      {hasRoom && (
        <Button
          kind="secondary"
          icon="add"
          label="Add a step"
          className="self-start"
          onPress={() => addAt(steps.length)}
        />
      )}
    </FieldFrame>
  );
}
