import type {Role} from '@servitakt/domain';

export const DEMO_PASSWORD = 'servitakt-demo';

const DEMO_DOMAIN = 'systemhaus.example';

export type StaffKey =
  | 'admin'
  | 'dispatcher'
  | 'manager'
  | 'technician'
  | 'secondTechnician'
  | 'reseller';

export interface DemoLogin {
  name: string;
  role: Role;
  email: string;
  password: string;
}

export function getDemoAddress(
  localPart: string,
  addressSuffix: string,
): string {
  return `${localPart}${addressSuffix}@${DEMO_DOMAIN}`;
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
    email: getDemoAddress(localPart, addressSuffix),
    password: DEMO_PASSWORD,
  });
  return {
    technician: buildLogin('Jonas Weber', 'technician', 'jonas.weber'),
    secondTechnician: buildLogin('Sara Krüger', 'technician', 'sara.krueger'),
    dispatcher: buildLogin('Deniz Yilmaz', 'dispatcher', 'deniz.yilmaz'),
    manager: buildLogin('Martin Lorenz', 'manager', 'martin.lorenz'),
    admin: buildLogin('Anke Petersen', 'admin', 'anke.petersen'),
    reseller: buildLogin('Henrik Petersen', 'reseller', 'henrik.petersen'),
  };
}

export function getDemoMailboxAddress(addressSuffix = ''): string {
  return getDemoAddress('support', addressSuffix);
}

export function getDemoPortalLogin(addressSuffix = ''): DemoLogin {
  return {
    name: 'Julia Sander',
    role: 'portal',
    email: `j.sander${addressSuffix}@kanzlei-berger.example`,
    password: DEMO_PASSWORD,
  };
}
