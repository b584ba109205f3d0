import type { CommandHandler } from './commandHandler';
import type { Job } from './jobs';
import type { ServerContext } from './serverContext';

/** An idempotent timed rule. It reads only the documents that are due at `server.getNow()`. */
export type Sweep = (server: ServerContext) => Promise<void>;

/** What one feature area contributes to the deployed functions. */
export interface ServerArea {
  handlers?: CommandHandler[];
  sweeps?: Sweep[];
  jobs?: Job[];
  /** Creates the area's triggers and HTTP endpoints, keyed by deployed function name. */
  createEndpoints?(server: ServerContext): Record<string, unknown>;
}
