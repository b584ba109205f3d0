const PROVIDER_OPERATIONS = [
  'createPayment',
  'getPayment',
  'cancelPayment',
  'refundPayment',
  'createPayout',
  'reversePayout',
];

/**
 * Simulates the death of a server process. The instants before and after each commit and provider
 * call are crash points, and after a crash every such call fails until `restart`.
 */
export class CrashInjector {
  hasCrashed = false;
  private remainingPointCount = Infinity;

  constructor(server) {
    const createBatch = server.firestore.batch.bind(server.firestore);
    server.firestore.batch = () => this.interceptMethod(createBatch(), 'commit');
    for (const operation of PROVIDER_OPERATIONS) {
      this.interceptMethod(server.paymentProvider, operation);
    }
  }

  scheduleCrash(pointCount: number) {
    this.remainingPointCount = pointCount;
  }

  restart() {
    this.hasCrashed = false;
    this.remainingPointCount = Infinity;
  }

  private interceptMethod(target, methodName: string) {
    const callMethod = target[methodName].bind(target);
    target[methodName] = async (...methodArguments) => {
      this.passCrashPoint();
      const result = await callMethod(...methodArguments);
      this.passCrashPoint();
      return result;
    };
    return target;
  }

  private passCrashPoint() {
    this.remainingPointCount -= 1;
    if (this.remainingPointCount > 0) return;
    this.hasCrashed = true;
    throw new Error('Simulated crash');
  }
}
