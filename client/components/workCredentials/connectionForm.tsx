import type { ConnectionTest } from '@muster/contract';
import { useRef, useState, type ComponentProps } from 'react';
import type { z } from 'zod';
import { Button, Card, Icon, Notice, PasswordField, Text, TextField, View } from '@/components/ui';
import { useForm } from '@/hooks/useForm';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { toast } from '@/services/toast';

interface Options<Values, Schema extends z.ZodType> {
  initial: Values;
  schema: Schema;
  secretField: keyof Values & string;
  test(body: z.output<Schema>): Promise<ConnectionTest>;
  confirm(body: z.output<Schema>): Promise<boolean>;
  save(body: z.output<Schema>): Promise<unknown>;
}

/** A settings form that can be tested before it is saved. An empty secret keeps the stored one. */
export function useConnectionForm<Values extends object, Schema extends z.ZodType>(options: Options<Values, Schema>) {
  const { initial, schema, secretField } = options;
  const intent = useRef<'test' | 'save'>('save');
  const [pressed, setPressed] = useState<'test' | 'save'>();
  const [saved, setSaved] = useState(initial);
  const [tested, setTested] = useState<{ values: Values; result: ConnectionTest }>();
  const form = useForm({
    initial,
    schema,
    toInput: (values) => ({ ...values, [secretField]: values[secretField] || undefined }),
    async onSubmit(body, { base }): Promise<void> {
      const values: Values = form.values;
      if (intent.current === 'test') return setTested({ values, result: await options.test(body) });
      if (!(await options.confirm(body))) return;
      await options.save({ ...(body as object), base } as z.output<Schema>);
      const noSecret = { [secretField]: '' } as Partial<Values>;
      form.set(noSecret);
      setSaved({ ...values, ...noSecret });
      toast.done('Settings saved');
    },
  });
  const hasChanges = JSON.stringify(form.values) !== JSON.stringify(saved);
  useLeaveGuard(hasChanges);

  const press = (chosen: 'test' | 'save') => ({
    loading: form.isPending && pressed === chosen,
    onPress() {
      setPressed((intent.current = chosen));
      form.submit();
    },
  });
  const hasErrors = Object.keys(form.errors).length > 0;
  const actions = (
    <>
      {tested?.values === form.values && <TestResult {...tested.result} />}
      <Notice text={form.problem ?? (hasErrors ? 'Check the fields marked above.' : null)} />
      <View className="flex-row gap-3">
        <Button variant="secondary" label="Test connection" className="flex-1" {...press('test')} />
        <Button label="Save" className="flex-1" {...press('save')} />
      </View>
    </>
  );
  return { ...form, actions };
}

function TestResult({ passed, failure }: ConnectionTest) {
  return (
    <Card role="status">
      {[...passed, ...(failure ? [failure] : [])].map((step) => {
        const failed = step === failure;
        return (
          <View key={step} className="flex-row gap-2">
            <Icon
              name={failed ? 'error-outline' : 'check-circle-outline'}
              size={20}
              color={failed ? 'danger' : 'success'}
            />
            <Text tone={failed ? 'danger' : 'ink'} className="flex-1">
              {step}
            </Text>
          </View>
        );
      })}
    </Card>
  );
}

type FieldProps = ComponentProps<typeof TextField>;

/** For addresses and names that a keyboard must not correct. */
export const ExactField = (props: FieldProps) => (
  <TextField autoCapitalize="none" autoCorrect={false} autoComplete="off" spellCheck={false} {...props} />
);

export const SecretField = ({ isStored, ...props }: FieldProps & { isStored: boolean }) => (
  <PasswordField
    autoComplete="new-password"
    placeholder={isStored ? 'Stored. Leave empty to keep it.' : undefined}
    hint="Stored encrypted, and never shown again."
    {...props}
  />
);

export const PasswordHelpField = (props: Omit<FieldProps, 'label'>) => (
  <TextField
    label="Help with a forgotten work password (optional)"
    placeholder="Call the IT helpdesk on 4357."
    hint="Anyone can read this under “Forgot password”."
    {...props}
  />
);
