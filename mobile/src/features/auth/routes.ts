import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {InvitationOffer, Registration} from '@servitakt/domain';

export interface SentCode {
  maskedEmail: string;
  resendAt: number;
}

export type AuthRoutes = {
  SignIn: undefined;
  Register: undefined;
  Join: undefined;
  ResetPassword: {email: string};
  Code: {
    sentCode: SentCode;
    registration: Registration | null;
    isInvited?: boolean;
  };
  Invitation: {
    code: string;
    offers: InvitationOffer[];
    registration: Registration | null;
  };
};

export type AuthScreenProps<Name extends keyof AuthRoutes> =
  NativeStackScreenProps<AuthRoutes, Name>;
