import {
  canSeeDepartment,
  collectionDefinitions,
  FailureError,
  getFieldValue,
  mergeFieldUpdate,
  type CollectionName,
  type CommandType,
  type FieldConflict,
  type FieldUpdate,
  type PayloadOf,
  type RecordOf,
  type Tenant,
  type User,
} from '@servitakt/domain';
import type {Dependencies} from '../dependencies';
import type {RecordTransaction} from '../records/RecordTransaction';

export type CommandHandler<Type extends CommandType> = (
  context: CommandContext,
  payload: PayloadOf<Type>,
) => Promise<void>;

/** What a handler works with. The session, role and plan have been checked. */
export class CommandContext {
  readonly conflicts: FieldConflict[] = [];

  constructor(
    readonly records: RecordTransaction,
    readonly caller: User,
    readonly tenant: Tenant,
    /** Secrets only: a handler runs inside a transaction and calls no outside service. */
    readonly secrets: Dependencies['secrets'],
    readonly operator: Dependencies['operator'],
  ) {}

  /** Reads a record that the payload refers to. One outside the caller's scope counts as missing. */
  async getVisible<Name extends CollectionName>(
    collection: Name,
    id: string,
  ): Promise<RecordOf<Name>> {
    const record = await this.records.get(collection, id);
    const isHidden =
      collectionDefinitions[collection].isDepartmentScoped &&
      !canSeeDepartment(
        this.caller,
        getFieldValue(record, 'departmentId') as string,
      );
    if (isHidden) throw new FailureError({kind: 'notFound'});
    return record;
  }

  async getVisibleOrNull<Name extends CollectionName>(
    collection: Name,
    id: string | null,
  ): Promise<RecordOf<Name> | null> {
    return id === null ? null : this.getVisible(collection, id);
  }

  /** Returns the changes to apply to `record`, and reports the rest as conflicts. */
  mergeUpdate<Fields extends object>(
    record: object,
    update: FieldUpdate<Fields>,
  ): Partial<Fields> {
    const {changes, conflicts} = mergeFieldUpdate(record, update);
    this.conflicts.push(...conflicts);
    return changes;
  }
}
