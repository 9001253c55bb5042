import {ROLE_LABELS} from '../src/mail/formatting.ts';
import {ROLES, type Role} from '../src/modules/auth/permissions.ts';
import logins from './logins.json' with {type: 'json'};

export interface DemoLogin {
  email: string;
  password: string;
  /** Undefined for the login without a membership. */
  role: Role | undefined;
  isInBothOrganizations: boolean;
  description: string;
}

export const DEMO_LOGINS: DemoLogin[] = logins.map(login => {
  const role = ROLES.find(name => name === login.role);
  const isInBothOrganizations = login.email.startsWith('two-companies@');
  const label = role ? ROLE_LABELS[role] : 'No box-office access';
  const description = isInBothOrganizations ? `${label}, two companies` : label;
  return {...login, role, isInBothOrganizations, description};
});
