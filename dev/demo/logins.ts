import type {Role} from '@servitakt/domain';

export const DEMO_PASSWORD = 'servitakt-demo';

const DEMO_DOMAIN = 'systemhaus.example';

export type StaffKey =
  'admin' | 'dispatcher' | 'manager' | 'technician' | 'secondTechnician';

export interface DemoLogin {
  name: string;
  role: Role;
  email: string;
  password: string;
}

/** `addressSuffix` is appended to each local part, so that several demo companies can coexist. */
export function getDemoLogins(addressSuffix = ''): Record<StaffKey, DemoLogin> {
  const buildLogin = (
    name: string,
    role: Role,
    localPart: string,
  ): DemoLogin => ({
    name,
    role,
    email: `${localPart}${addressSuffix}@${DEMO_DOMAIN}`,
    password: DEMO_PASSWORD,
  });
  return {
    technician: buildLogin('Jonas Weber', 'technician', 'jonas.weber'),
    secondTechnician: buildLogin('Sara Krüger', 'technician', 'sara.krueger'),
    dispatcher: buildLogin('Deniz Yilmaz', 'dispatcher', 'deniz.yilmaz'),
    manager: buildLogin('Martin Lorenz', 'manager', 'martin.lorenz'),
    admin: buildLogin('Anke Petersen', 'admin', 'anke.petersen'),
  };
}

export function getDemoMailboxAddress(addressSuffix = ''): string {
  return `support${addressSuffix}@${DEMO_DOMAIN}`;
}
