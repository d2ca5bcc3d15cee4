export function TaskChatCard(_props: { taskId: string }) {
  return null;
}
