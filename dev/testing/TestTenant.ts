import {randomUUID} from 'node:crypto';
import {setTimeout as sleep} from 'node:timers/promises';
import {
  getCollectionPath,
  getRecordPath,
  SCHEMA_VERSION,
  type CollectionName,
  type Command,
  type CommandResult,
  type CommandType,
  type Language,
  type PayloadOf,
  type RecordOf,
  type Role,
  type User,
} from '@servitakt/domain';
import {findUser} from '@servitakt/functions/src/auth/account';
import type {VerifiedSession} from '@servitakt/functions/src/auth/session';
import {executeCommands} from '@servitakt/functions/src/commands/executeCommands';
import type {Dependencies} from '@servitakt/functions/src/dependencies';
import {
  addTenantUser,
  type NewUser,
} from '@servitakt/functions/src/organisation/addTenantUser';
import {decodeRecord} from '@servitakt/functions/src/records/firestoreQuery';
import type {RecordTransaction} from '@servitakt/functions/src/records/RecordTransaction';
import {runAuditedTransaction} from '@servitakt/functions/src/records/runAuditedTransaction';
import {createTrialTenant} from '@servitakt/functions/src/tenants/createTrialTenant';
import {createDevDependencies} from '../functions/createDevDependencies';

const JOB_POLL_INTERVAL_MS = 100;

interface TenantOptions {
  companyName?: string;
  language?: Language;
  admin?: Partial<Pick<User, 'id' | 'name' | 'email'>>;
  dependencies?: Partial<Dependencies>;
}

export function buildCommand<Type extends CommandType>(
  type: Type,
  payload: PayloadOf<Type>,
): Command {
  return {
    id: randomUUID(),
    type,
    schemaVersion: SCHEMA_VERSION,
    createdAt: Date.now(),
    payload,
  };
}

export function getSession({
  id,
  tenantId,
  sessionVersion,
}: User): VerifiedSession {
  return {userId: id, tenantId, sessionVersion};
}

/** A new tenant on the emulators, driven through the real server code in this process. */
export class TestTenant {
  private constructor(
    readonly dependencies: Dependencies,
    readonly admin: User,
  ) {}

  static async create({
    companyName = 'Test Systemhaus',
    language = 'en',
    admin,
    dependencies: overrides,
  }: TenantOptions = {}): Promise<TestTenant> {
    const dependencies = {...createDevDependencies(), ...overrides};
    const userId = admin?.id ?? randomUUID();
    const user = await createTrialTenant(dependencies, {
      userId,
      email: admin?.email ?? `${userId}@systemhaus.example`,
      language,
      registration: {
        companyName,
        state: 'HH',
        userName: admin?.name ?? 'Test Admin',
      },
    });
    return new TestTenant(dependencies, user);
  }

  /** Returns the tenant that `email` has registered through the app. */
  static async findByAdmin(email: string): Promise<TestTenant> {
    const dependencies = createDevDependencies();
    const {uid} = await dependencies.auth.getUserByEmail(email);
    const admin = await findUser(dependencies.firestore, uid);
    if (!admin) throw new Error(`email=${email} belongs to no tenant`);
    return new TestTenant(dependencies, admin);
  }

  /** Opens an existing tenant as its first admin. */
  static async open(tenantId: string): Promise<TestTenant> {
    const dependencies = createDevDependencies();
    const {docs} = await dependencies.firestore
      .collection(getCollectionPath(tenantId, 'users'))
      .where('role', '==', 'admin')
      .get();
    if (!docs[0]) throw new Error(`tenantId=${tenantId} has no admin`);
    return new TestTenant(dependencies, decodeRecord<'users'>(docs[0]));
  }

  withClock(getNow: () => number): TestTenant {
    return new TestTenant({...this.dependencies, getNow}, this.admin);
  }

  get id(): string {
    return this.admin.tenantId;
  }

  /** Arranges state that no command produces, such as an expired trial. */
  changeRecords<Result>(
    applyChanges: (records: RecordTransaction) => Result | Promise<Result>,
  ): Promise<Result> {
    return runAuditedTransaction(
      this.dependencies,
      {tenantId: this.id, cause: 'testSetup'},
      applyChanges,
    );
  }

  addUser(role: Role, fields: Partial<NewUser> = {}): Promise<User> {
    const id = fields.id ?? randomUUID();
    return this.changeRecords(records =>
      addTenantUser(records, {
        id,
        name: `Test ${role}`,
        email: `${id}@systemhaus.example`,
        role,
        ...fields,
      }),
    );
  }

  async sendCommand(
    command: Command,
    caller: User = this.admin,
  ): Promise<CommandResult> {
    const {results} = await executeCommands(
      this.dependencies,
      getSession(caller),
      {commands: [command]},
    );
    if (!results[0])
      throw new Error(`Command type=${command.type} failed transiently`);
    return results[0];
  }

  /** Returns the result, whether accepted or rejected. */
  tryCommand<Type extends CommandType>(
    type: Type,
    payload: PayloadOf<Type>,
    caller?: User,
  ): Promise<CommandResult> {
    return this.sendCommand(buildCommand(type, payload), caller);
  }

  /** Throws if the command is rejected. */
  async runCommand<Type extends CommandType>(
    type: Type,
    payload: PayloadOf<Type>,
    caller?: User,
  ): Promise<void> {
    const result = await this.tryCommand(type, payload, caller);
    if (!result.isAccepted)
      throw new Error(
        `Command type=${type} was rejected: ${JSON.stringify(result.failure)}`,
      );
  }

  /** Waits until the emulator's trigger has completed the tenant's long jobs. */
  async waitForLongJobs(): Promise<void> {
    while ((await this.listRecords('longJobs')).length > 0)
      await sleep(JOB_POLL_INTERVAL_MS);
  }

  async getRecord<Name extends CollectionName>(
    collection: Name,
    id: string,
  ): Promise<RecordOf<Name>> {
    const path = getRecordPath(this.id, collection, id);
    const snapshot = await this.dependencies.firestore.doc(path).get();
    if (!snapshot.exists) throw new Error(`No document at path=${path}`);
    return decodeRecord<Name>(snapshot);
  }

  /** Returns the tenant's records of `collection`, oldest first. */
  async listRecords<Name extends CollectionName>(
    collection: Name,
  ): Promise<RecordOf<Name>[]> {
    const {docs} = await this.dependencies.firestore
      .collection(getCollectionPath(this.id, collection))
      .orderBy('createdAt')
      .get();
    return docs.map(snapshot => decodeRecord<Name>(snapshot));
  }
}
