import type {z} from 'zod';
import type {Permission} from '../access/permissions';
import type {Module} from '../access/plans';

export interface CommandDefinition {
  payloadSchema: z.ZodType;
  permission: Permission;
  module: Module;
  isAllowedWhileReadOnly?: boolean;
}
