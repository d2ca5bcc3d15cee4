import type { Attachment, ChangeOrigin, Step, Task, TaskFields, TaskStatus } from '@muster/contract';

export type Fields = Partial<Omit<TaskFields, 'checklist'>> & { checklist?: Step[] };

/** How to draw an assignee before the server has answered. */
export type Names = Partial<Pick<Task, 'assignee' | 'groupName'>>;

export interface EditOptions {
  names?: Names;
  baseChecklist?: Step[];
  scope?: 'task' | 'series';
}

/** What only a new task can be given. */
export interface NewTaskLinks {
  attachments?: Attachment[];
  /** The chat message that it links back to. */
  messageId?: string;
}

/** One of these. Photos are added and removed singly, so that a teammate's are never replaced. */
export interface StepAnswer {
  done?: boolean;
  value?: number | string | null;
  addPhotos?: Attachment[];
  removePhotos?: Attachment[];
}

export type TaskAction =
  | ({ type: 'create'; fields: Fields & { title: string }; names: Names } & NewTaskLinks)
  | ({ type: 'edit'; fields: Fields; baseVersion: number } & EditOptions)
  | {
      type: 'status';
      status: TaskStatus;
      scope: 'mine' | 'task';
      reason?: string;
      undoes?: string;
      baseVersion: number;
    }
  | ({ type: 'tick'; itemId: string; seenText?: string; despiteChange?: boolean } & StepAnswer)
  | { type: 'comment'; body: string; mentioned: { id: string; name: string }[]; attachments?: Attachment[] }
  | { type: 'delete'; scope?: 'task' | 'series' }
  | { type: 'restore' };

export type TaskChange = TaskAction & { taskId: string; title: string; origin: ChangeOrigin };
