import { describeError } from '@/utils/errors';

import { Notice } from '../Notice';

/** Shows the cause of `error`, or nothing when there is none. */
export function ErrorNotice({ error }: { error: unknown }) {
  return error ? <Notice message={describeError(error)} tone="danger" /> : null;
}
