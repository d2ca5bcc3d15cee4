import type { MemberRole } from '@muster/contract';
import type { Generated } from 'kysely';
import type { UserRow } from '../directory';
import { createIndex, createTable, type Flag, type Migrations } from '../platform';

export interface ConversationRow {
  id: string;
  kind: 'direct' | 'group';
  name: string | null;
  /** For a direct chat, its two people's ids in order. Being unique, it keeps each pair to one chat. */
  pair: string | null;
  createdBy: string;
  createdAt: number;
  archived: Flag;
  memberCount: number;
  lastMessageId: string | null;
  activeAt: number;
}

/** General is stored as a topic too, under its conversation's id. */
export interface TopicRow {
  id: string;
  conversationId: string;
  name: string;
  archived: Flag;
  createdAt: number;
}

export interface MessageRow {
  id: string;
  conversationId: string;
  topicId: string;
  seq: number;
  senderId: string;
  body: string;
  /** JSON lists: of attachments, and of the ids of the people mentioned. */
  attachments: string;
  mentions: string;
  replyToId: string | null;
  taskId: string | null;
  clientId: string;
  createdAt: number;
  editedAt: number | null;
  deleted: Flag;
}

/** A message with its sender, who is loaded in the same query. */
export type SentMessage = MessageRow & Pick<UserRow, 'name' | 'photoFileId' | 'isExternal'>;

declare module '../platform/database/store' {
  interface Tables {
    conversations: ConversationRow;
    memberships: { conversationId: string; userId: string; role: MemberRole; joinedAt: number; muted: Generated<Flag> };
    topics: TopicRow;
    readMarks: { userId: string; topicId: string; seq: number; readAt: number };
    messages: MessageRow;
  }
}

export const migrations: Migrations = {
  async 'chat/1'(db) {
    const user = 'ctext not null references users (id)';
    const conversationId = 'ctext not null references conversations (id)';
    await createTable(db, 'conversations', {
      id: 'ctext not null',
      kind: 'ctext not null',
      name: 'ctext',
      pair: 'ctext unique',
      createdBy: user,
      createdAt: 'bigint not null',
      archived: 'integer not null',
      memberCount: 'integer not null',
      lastMessageId: 'ctext',
      activeAt: 'bigint not null',
    });
    await createTable(
      db,
      'memberships',
      {
        conversationId,
        userId: user,
        role: 'ctext not null',
        joinedAt: 'bigint not null',
        muted: 'integer not null default 0',
      },
      ['userId', 'conversationId'],
    );
    await createIndex(db, 'memberships', ['conversationId', 'joinedAt', 'userId']);
    await createTable(db, 'topics', {
      id: 'ctext not null',
      conversationId,
      name: 'ctext not null',
      archived: 'integer not null',
      createdAt: 'bigint not null',
    });
    await createIndex(db, 'topics', ['conversationId']);
    await createTable(
      db,
      'readMarks',
      { userId: 'ctext not null', topicId: 'ctext not null', seq: 'bigint not null', readAt: 'bigint not null' },
      ['userId', 'topicId'],
    );
    await createTable(db, 'messages', {
      id: 'ctext not null',
      conversationId: 'ctext not null',
      topicId: 'ctext not null',
      seq: 'bigint not null',
      senderId: 'ctext not null',
      body: 'ctext not null',
      attachments: 'ctext not null',
      mentions: 'ctext not null',
      replyToId: 'ctext',
      taskId: 'ctext',
      clientId: 'ctext not null',
      createdAt: 'bigint not null',
      editedAt: 'bigint',
      deleted: 'integer not null',
    });
    await createIndex(db, 'messages', ['topicId', 'seq'], { unique: true });
    await createIndex(db, 'messages', ['conversationId', 'senderId', 'clientId'], { unique: true });
  },
};
