export const LOOPBACK_HOST = '127.0.0.1';

const DEV_PORTS = {
  app: 8081,
  auth: 9099,
  firestore: 8080,
  firestoreWebsocket: 9150,
  functions: 5001,
  hub: 4400,
  logging: 4500,
  eventarc: 9299,
  tasks: 9499,
  payments: 4610,
  push: 4620,
  watch: 4630,
};

type StackPorts = typeof DEV_PORTS;

/** Locates one running set of emulators and stand-ins. */
export interface StackAddress {
  projectId: string;
  /** The host that clients connect to: loopback, or this machine's LAN address. */
  host: string;
  ports: StackPorts;
}

export const DEV_STACK: StackAddress = {
  // Firebase never contacts a real project whose id starts with "demo-".
  projectId: 'demo-dinkwell',
  host: LOOPBACK_HOST,
  ports: DEV_PORTS,
};

export function getServiceUrl(stack: StackAddress, service: keyof StackPorts): string {
  return `http://${stack.host}:${stack.ports[service]}`;
}

export function getFunctionUrl(stack: StackAddress, functionName: string): string {
  return `${getServiceUrl(stack, 'functions')}/${stack.projectId}/us-central1/${functionName}`;
}
