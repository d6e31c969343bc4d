export type ChatParams = {
  Thread: { conversationId: string }
}
