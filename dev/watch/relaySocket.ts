const RECONNECT_DELAY_MS = 2000;

/** What the relay sends to a watch face. */
export interface RelayUpdate {
  isPhoneConnected: boolean;
  snapshotJson: string | null;
}

/** Keeps a WebSocket open. The returned function drops what is sent while it is disconnected. */
export function openRelaySocket(url: string, onMessage: (text: string) => void) {
  function openSocket(): WebSocket {
    const newSocket = new WebSocket(url);
    newSocket.onmessage = ({ data }) => onMessage(String(data));
    newSocket.onclose = () => setTimeout(() => (socket = openSocket()), RECONNECT_DELAY_MS);
    return newSocket;
  }
  let socket = openSocket();

  return function sendText(text: string): void {
    if (socket.readyState === WebSocket.OPEN) socket.send(text);
  };
}
