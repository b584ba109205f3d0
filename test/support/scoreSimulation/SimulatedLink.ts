import type { VirtualClock } from './VirtualClock';

/** A device's connection to the server. It loses, delays, reorders and repeats messages. */
export class SimulatedLink {
  hasSignal = true;
  faultProbability = 0.1;

  constructor(
    private readonly clock: VirtualClock,
    private readonly random: () => number,
  ) {}

  /** Runs `handleRequest` on the server zero or more times. The promise may never settle. */
  sendRequest(handleRequest: () => void): Promise<void> {
    return new Promise((resolve, reject) => {
      const receiveRequest = () => {
        try {
          handleRequest();
          this.transmit(resolve, reject);
        } catch (error) {
          this.transmit(() => reject(error), reject);
        }
      };
      this.transmit(receiveRequest, reject);
      // A duplicate's response is discarded, whether it is a success or a refusal.
      const receiveDuplicate = () =>
        void Promise.allSettled([Promise.resolve().then(handleRequest)]);
      if (this.hasSignal && this.drawFault()) {
        this.clock.startTimer(receiveDuplicate, this.random() * 60_000);
      }
    });
  }

  private transmit(deliver: () => void, reject: (error: Error) => void): void {
    if (this.hasSignal && !this.drawFault()) {
      this.clock.startTimer(deliver, this.random() * (this.drawFault() ? 30_000 : 200));
    } else if (this.random() < 0.5) {
      reject(new Error('The connection failed'));
    }
  }

  private drawFault(): boolean {
    return this.random() < this.faultProbability;
  }
}
