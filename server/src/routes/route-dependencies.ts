import type { SignInCodeService } from '../auth/sign-in-codes';
import type { Database } from '../database/connection';

export type RouteDependencies = { database: Database; codeService: SignInCodeService };
