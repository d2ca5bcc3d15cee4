import type { Command, CommandAnswer } from '@muster/contract';
import type { z } from 'zod';
import type { UserActor, Context } from '../context';

interface CommandCall<Payload> {
  ctx: Context;
  actor: UserActor;
  payload: Payload;
  socketId: string;
}

export interface CommandHandler {
  command: Command;
  run(call: CommandCall<never>): Promise<unknown>;
}

export const onCommand = <C extends Command>(
  command: C,
  run: (call: CommandCall<z.output<C['payload']>>) => Promise<CommandAnswer<C>>,
): CommandHandler => ({ command, run });
