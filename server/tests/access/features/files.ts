import { chatCommands } from '@muster/contract';

export const OPEN = 'POST /files';

export async function privateCalls({ owner, colleague, group, upload, socketOf }) {
  const sent = await upload();
  const message = { conversationId: group.id, clientId: 'file', body: 'Private', fileIds: [sent.fileId] };
  await (await socketOf(owner)).send(chatCommands.send, message);
  return { 'GET /files/:fileId': { params: sent, by: colleague } };
}
