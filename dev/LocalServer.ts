import { deleteApp, initializeApp, type App } from 'firebase-admin/app';
import { getAuth, type Auth } from 'firebase-admin/auth';
import { getFirestore, type Firestore, type Query } from 'firebase-admin/firestore';

import { accountCommands } from '@/domain/account/commands';
import type { Collection, DocumentKey } from '@/domain/core/collections';
import type { Command, CommandInput, CommandOutput } from '@/domain/core/commands';
import { generateId } from '@/functions/core/ids';
import type { ServerContext } from '@/functions/core/serverContext';
import { UnitOfWork } from '@/functions/core/UnitOfWork';
import { executeCommand } from '@/functions/executeCommand';
import { runSweeps } from '@/functions/runSweeps';

import { getSampleName } from './sampleData/sampleNames';
import type { ServerAdapters } from './serverStandIns';

export const LOCAL_PASSWORD = 'third-shot-drop';

type ProfileInput = CommandInput<typeof accountCommands.createProfile>;

export interface LocalUser extends ProfileInput {
  id: string;
  email: string;
}

/** Runs the real handlers in this process against the emulators, with an adjustable clock. */
export class LocalServer<
  Adapters extends ServerAdapters = ServerAdapters,
> implements ServerContext {
  readonly firestore: Firestore;
  readonly auth: Auth;
  paymentProvider: Adapters['paymentProvider'];
  pushSender: Adapters['pushSender'];

  private readonly app: App;
  private fixedNow: number | null = null;
  private userCount = 0;

  constructor(
    readonly projectId: string,
    adapters: Adapters,
  ) {
    this.app = initializeApp({ projectId }, generateId());
    this.firestore = getFirestore(this.app);
    this.auth = getAuth(this.app);
    this.paymentProvider = adapters.paymentProvider;
    this.pushSender = adapters.pushSender;
  }

  getNow(): number {
    return this.fixedNow ?? Date.now();
  }

  /** Fixes the clock at `now`. Null returns to the system clock. */
  setNow(now: number | null): void {
    this.fixedNow = now;
  }

  advanceTime(durationMs: number): void {
    this.setNow(this.getNow() + durationMs);
  }

  /** Executes a command as `callerId`. Input crosses JSON, as it does through a callable. */
  run<C extends Command>(
    callerId: string | null,
    command: C,
    input: CommandInput<C>,
    commandId = generateId(),
  ): Promise<CommandOutput<C>> {
    const body: unknown = JSON.parse(JSON.stringify({ name: command.name, commandId, input }));
    return executeCommand(this, command.area, callerId, body) as Promise<CommandOutput<C>>;
  }

  runSweeps(): Promise<void> {
    return runSweeps(this);
  }

  /** Creates a verified account with `LOCAL_PASSWORD`, and completes its first run. */
  async createUser(overrides: Partial<ProfileInput> = {}): Promise<LocalUser> {
    const profile = {
      displayName: getSampleName(this.userCount++),
      username: `player${generateId().slice(0, 8)}`,
      skillRating: 3.5,
      home: null,
      ...overrides,
    };
    const email = `${profile.username}@example.com`;
    const account = { email, password: LOCAL_PASSWORD, emailVerified: true };
    const { uid } = await this.auth.createUser(account);
    await this.run(uid, accountCommands.createProfile, profile);
    return { id: uid, email, ...profile };
  }

  createUsers(count: number): Promise<LocalUser[]> {
    return Promise.all(Array.from({ length: count }, () => this.createUser()));
  }

  /** Returns the document, or null if it does not exist. */
  find<Data>(key: DocumentKey<Data>): Promise<Data | null> {
    return new UnitOfWork(this).get(key);
  }

  async get<Data>(key: DocumentKey<Data>): Promise<Data> {
    const data = await this.find(key);
    if (data === null) throw new Error(`Document ${key.path} does not exist`);
    return data;
  }

  /** Returns the documents whose fields equal those of `filter`. */
  list<Data>(collection: Collection<Data>, filter: Partial<NoInfer<Data>> = {}): Promise<Data[]> {
    return new UnitOfWork(this).query(collection, (reference) =>
      Object.entries(filter).reduce<Query>(
        (query, [field, value]) => query.where(field, '==', value),
        reference,
      ),
    );
  }

  async close(): Promise<void> {
    await this.firestore.terminate();
    await deleteApp(this.app);
  }
}
