import { UserError } from '@/utils/errors';

/** A rejection handler for generated actions, some of which the services refuse. */
export function ignoreUserError(error: unknown) {
  if (!(error instanceof UserError)) {
    throw error;
  }
}
