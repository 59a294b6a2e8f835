import type { OpenChannel } from './types';

export const openChannel: OpenChannel = <Message>(
  name: string,
  onMessage: (message: Message) => void,
) => {
  const channel = new BroadcastChannel(name);
  channel.onmessage = (event: MessageEvent<Message>) => onMessage(event.data);
  return { post: (message: Message) => channel.postMessage(message), close: () => channel.close() };
};
