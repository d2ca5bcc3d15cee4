import { definitionOf, MAX_CHECKLIST_ITEMS, MAX_UNIT_LENGTH, stepsSchema } from '@muster/contract';
import type { Step, StepKind } from '@muster/contract';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { rangeLabel } from '@/components/tasks/wording';
import {
  Button,
  Checkbox,
  FieldFrame,
  FilledInput,
  Icon,
  IconButton,
  Segmented,
  Text,
  TextField,
  View,
} from '@/components/ui';
import type { IconName } from '@/components/ui';
import { filledSteps } from '@/services/tasks/draft';
import { asTypedNumber, NUMBER_KEYS, readTypedNumber } from '@/utils/numbers';
import { joinDetails } from '@/utils/text';

const KIND_LABELS: Record<StepKind, string> = { tick: 'Tick', number: 'Number', text: 'Text', photo: 'Photo' };
const KIND_ICONS: Record<StepKind, IconName> = {
  tick: 'check-box-outline-blank',
  number: 'pin',
  text: 'notes',
  photo: 'photo-camera',
};

function problemOf(step: Step): string | undefined {
  if (filledSteps([step]).length === 0) return undefined;
  if (step.text.trim() === '') return 'Say what this step asks for';
  if (step.kind === 'number' && [step.min, step.max].some(Number.isNaN)) return 'Enter the range as numbers';
  return stepsSchema.safeParse(filledSteps([step])).error?.issues[0]?.message;
}

/** Text that is no number gives NaN, which the form refuses. */
function LimitField({
  label,
  value,
  onChange,
}: {
  label: string;
  value: number | null;
  onChange(value: number | null): void;
}) {
  const [typed, setTyped] = useState(value === null || Number.isNaN(value) ? '' : asTypedNumber(value));
  function type(text: string) {
    setTyped(text);
    onChange(text.trim() === '' ? null : (readTypedNumber(text) ?? NaN));
  }
  return (
    <View className="flex-1">
      <TextField label={label} {...NUMBER_KEYS} placeholder="Any" maxLength={20} value={typed} onChangeText={type} />
    </View>
  );
}

interface StepProps {
  step: Step;
  number: number;
  isLast: boolean;
  onChange(step: Step): void;
  onMove(by: number): void;
  onRemove(): void;
}

function StepSettings({ step, number, isLast, onChange, onMove, onRemove }: StepProps) {
  const { kind, required, unit, min, max } = definitionOf(step);
  const set = (changes: Partial<Step>) => onChange({ ...step, ...changes });
  const look = { size: 20, color: 'muted' } as const;
  return (
    <View className="gap-2 pt-1">
      {/* A reading or a photo is asked for as proof, so it starts as required. */}
      <Segmented
        label={`Answer to step ${number}`}
        options={KIND_LABELS}
        value={kind}
        onChange={(next) => set({ kind: next, required: required || next === 'number' || next === 'photo' })}
      />
      {kind === 'number' && (
        <View className="flex-row gap-2">
          <LimitField label="Lowest" value={min} onChange={(value) => set({ min: value })} />
          <LimitField label="Highest" value={max} onChange={(value) => set({ max: value })} />
          <View className="flex-1">
            <TextField
              label="Unit"
              placeholder="None"
              autoCapitalize="none"
              maxLength={MAX_UNIT_LENGTH}
              value={unit ?? ''}
              onChangeText={(text) => set({ unit: text })}
            />
          </View>
        </View>
      )}
      <View className="flex-row items-center pl-2.5">
        <View className="flex-1">
          <Checkbox label="Required" checked={required} onChange={(checked) => set({ required: checked })} />
        </View>
        <IconButton
          {...look}
          repeatable
          name="arrow-upward"
          label={`Move step ${number} up`}
          disabled={number === 1}
          onPress={() => onMove(-1)}
        />
        <IconButton
          {...look}
          repeatable
          name="arrow-downward"
          label={`Move step ${number} down`}
          disabled={isLast}
          onPress={() => onMove(1)}
        />
        <IconButton {...look} name="delete-outline" label={`Remove step ${number}`} onPress={onRemove} />
      </View>
    </View>
  );
}

function summaryOf(step: Step): string {
  const definition = definitionOf(step);
  const { kind, unit, required } = definition;
  return joinDetails(kind !== 'tick' && KIND_LABELS[kind], rangeLabel(definition) ?? unit, required && 'Required');
}

/** The step that is being written shows its settings, and the others a summary of theirs. */
export function StepsField({
  steps,
  error,
  onChange,
}: {
  steps: Step[];
  error?: boolean;
  onChange(steps: Step[]): void;
}) {
  const [addedId, setAddedId] = useState<string>();
  const [activeId, setActiveId] = useState<string>();
  const hasRoom = steps.length < MAX_CHECKLIST_ITEMS;
  function place(step: Step, at: number) {
    const others = steps.filter(({ id }) => id !== step.id);
    onChange([...others.slice(0, at), step, ...others.slice(at)]);
  }
  function addAt(at: number) {
    const id = randomUUID();
    setAddedId(id);
    setActiveId(id);
    place({ id, text: '' }, at);
  }
  return (
    <FieldFrame label="Steps">
      {steps.map((step, at) => {
        const isActive = step.id === activeId;
        const problem = (error || !isActive) && problemOf(step);
        const note = problem || (!isActive && summaryOf(step));
        return (
          <View
            key={step.id}
            className={`mb-1 gap-1 ${isActive ? '-mx-2 rounded-2xl border border-track p-[7px] pb-0' : ''}`}
          >
            <FilledInput
              aria-label={`Step ${at + 1}`}
              leading={<Icon name={KIND_ICONS[step.kind ?? 'tick']} size={20} />}
              invalid={!!problem}
              returnKeyType="next"
              autoFocus={step.id === addedId}
              value={step.text}
              onFocus={() => setActiveId(step.id)}
              onChangeText={(text) => place({ ...step, text }, at)}
              onSubmitEditing={() => hasRoom && step.text.trim() && addAt(at + 1)}
            />
            {!!note && (
              <Text
                role={problem ? 'alert' : undefined}
                size="detail"
                tone={problem ? 'danger' : 'muted'}
                className="pl-10"
              >
                {note}
              </Text>
            )}
            {isActive && (
              <StepSettings
                step={step}
                number={at + 1}
                isLast={at === steps.length - 1}
                onChange={(changed) => place(changed, at)}
                onMove={(by) => place(step, at + by)}
                onRemove={() => onChange(steps.filter((other) => other !== step))}
              />
            )}
          </View>
        );
      })}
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

export const hasStepErrors = (errors: object) => Object.keys(errors).some((path) => path.startsWith('checklist'));
