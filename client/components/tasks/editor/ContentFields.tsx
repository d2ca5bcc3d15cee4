import { MAX_CHECKLIST_ITEMS, MAX_STEP_LENGTH, type Step, type TaskPriority } from '@muster/contract';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { PRIORITY_LABELS } from '@/components/tasks/wording';
import { ActionMenu, Button, FieldFrame, IconButton, SearchField, Segmented, View } from '@/components/ui';
import { useWide } from '@/hooks/useWide';

export function PriorityField({ value, onChange }: { value: TaskPriority; onChange(priority: TaskPriority): void }) {
  return (
    <FieldFrame label="Priority">
      <Segmented label="Priority" options={PRIORITY_LABELS} value={value} onChange={onChange} />
    </FieldFrame>
  );
}

/** On a phone they share a menu, which leaves the row to the step's text. */
function StepButtons(props: { number: number; isLast: boolean; onMove(by: number): void; onRemove(): void }) {
  const { number, isLast, onMove, onRemove } = props;
  const [isOpen, setOpen] = useState(false);
  const wide = useWide();
  const actions = [
    { icon: 'arrow-upward', label: `Move step ${number} up`, disabled: number === 1, onPress: () => onMove(-1) },
    { icon: 'arrow-downward', label: `Move step ${number} down`, disabled: isLast, onPress: () => onMove(1) },
    { icon: 'close', label: `Remove step ${number}`, disabled: false, onPress: onRemove },
  ] as const;
  const look = { size: 20, color: 'muted' } as const;
  if (wide) return actions.map(({ icon, ...action }) => <IconButton key={icon} name={icon} {...look} {...action} />);
  return (
    <>
      <IconButton {...look} name="more-vert" label={`Move or remove step ${number}`} onPress={() => setOpen(true)} />
      {isOpen && (
        <ActionMenu
          title={`Step ${number}`}
          items={actions.filter(({ disabled }) => !disabled)}
          onClose={() => setOpen(false)}
        />
      )}
    </>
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
      {steps.map((step, at) => (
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
          <StepButtons
            number={at + 1}
            isLast={at === steps.length - 1}
            onMove={(by) => onChange(placing(step, at + by))}
            onRemove={() => onChange(steps.filter((other) => other !== step))}
          />
        </View>
      ))}
      {hasRoom && (
        <Button
          variant="secondary"
          icon="add"
          label="Add a step"
          className="self-start"
          onPress={() => addAt(steps.length)}
        />
      )}
    </FieldFrame>
  );
}
