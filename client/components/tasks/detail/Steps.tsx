import { isUnfinished, type ChecklistItem, type Task } from '@muster/contract';
import { Fragment, memo, useEffect, useRef } from 'react';
import { View as NativeView } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { shallow } from 'zustand/shallow';
import { answerByline } from '@/components/tasks/wording';
import { Icon, SectionLabel, Text, Touchable, View } from '@/components/ui';
import { useMissingStepsPrompt } from '@/hooks/tasks/statusActions';
import { useSteps } from '@/hooks/tasks/useTask';
import { useMe } from '@/hooks/useMe';
import { useNow } from '@/hooks/useNow';
import { queueAnswer } from '@/services/tasks/changes';
import { readAnswer, typedKey, useTypedAnswers } from '@/services/tasks/typedAnswers';
import { canWorkOn, opensLater, workOf } from '@/services/tasks/work';
import { StepAnswerView, StepInput } from './StepInputs';

interface RowProps {
  task: Task;
  step: ChecklistItem;
  now: number;
  isEditable: boolean;
  isMissing: boolean;
}

const StepRow = memo(
  function StepRow({ task, step, now, isEditable, isMissing }: RowProps) {
    const byline = answerByline(step, now);
    const isTyped = isEditable && (step.kind === 'number' || step.kind === 'text');
    const heading = (
      <>
        <Icon
          name={step.done ? 'check-box' : 'check-box-outline-blank'}
          color={step.done ? 'link' : isMissing ? 'danger' : 'muted'}
        />
        <View className="flex-1 pt-0.5">
          <View className="flex-row flex-wrap items-baseline gap-x-1">
            <Text className="shrink">{step.text}</Text>
            {step.required && !step.done && (
              <Text size="detail" weight={isMissing ? 'medium' : 'regular'} tone={isMissing ? 'danger' : 'muted'}>
                {isMissing ? '· needed to finish' : '· required'}
              </Text>
            )}
          </View>
          {!!byline && !isTyped && (
            <Text size="detail" tone="muted">
              {byline}
            </Text>
          )}
        </View>
      </>
    );
    if (step.kind === 'tick' && isEditable) {
      return (
        <Touchable
          role="checkbox"
          aria-label={step.required ? `${step.text}, required` : step.text}
          aria-checked={step.done}
          onPress={() => queueAnswer(task, step, { done: !step.done })}
          className="min-h-11 flex-row gap-3 py-2.5"
        >
          {heading}
        </Touchable>
      );
    }
    return (
      <View role="group" aria-label={`${step.text}: ${step.done ? 'done' : 'not done'}`} className="gap-1.5 py-2.5">
        <View className="flex-row gap-3">{heading}</View>
        {step.kind !== 'tick' && (isEditable || step.done) && (
          <View className="gap-1.5 pl-9">
            {isEditable ? <StepInput task={task} step={step} byline={byline} /> : <StepAnswerView step={step} />}
          </View>
        )}
      </View>
    );
  },
  // A waiting answer makes a new copy of its step at each render.
  ({ step, ...rest }, { step: next, ...nextRest }) => shallow(rest, nextRest) && shallow(step, next),
);

/** Stands before the first missing step, and asks to be scrolled to. */
function ScrollTarget({ onReveal }: { onReveal(target: NativeView): void }) {
  const target = useRef<NativeView>(null);
  const tries = useMissingStepsPrompt((prompt) => prompt.tries);
  useEffect(() => {
    const frame = requestAnimationFrame(() => target.current && onReveal(target.current));
    return () => cancelAnimationFrame(frame);
  }, [tries, onReveal]);
  return <NativeView ref={target} collapsable={false} />;
}

export function Steps({ task, onReveal }: { task: Task; onReveal(target: NativeView): void }) {
  const [steps, now, viewerId] = [useSteps(task), useNow(), useMe().id];
  const isPrompted = useMissingStepsPrompt(({ taskId }) => taskId === task.id);
  const isUnreadable = useTypedAnswers(
    useShallow((all) => steps.map((step) => readAnswer(step, all[typedKey(task, step)] ?? '') === undefined)),
  );
  useEffect(
    () => () => useMissingStepsPrompt.setState(({ taskId }) => (taskId === task.id ? { taskId: undefined } : {})),
    [task.id],
  );
  if (steps.length === 0) return null;
  const isEditable = canWorkOn(task) && isUnfinished(workOf(task, viewerId).status) && !opensLater(task, now);
  const isMissing = (step: ChecklistItem) => isPrompted && step.required && !step.done;
  const firstToFix = isPrompted && steps.find((step, at) => isMissing(step) || isUnreadable[at]);
  return (
    <View>
      <SectionLabel>{`Steps · ${steps.filter(({ done }) => done).length} of ${steps.length}`}</SectionLabel>
      {steps.map((step) => (
        <Fragment key={step.id}>
          {step === firstToFix && <ScrollTarget onReveal={onReveal} />}
          <StepRow task={task} step={step} now={now} isEditable={isEditable} isMissing={isMissing(step)} />
        </Fragment>
      ))}
    </View>
  );
}
