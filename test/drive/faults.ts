/** What `standIn.inject` can do to a request. */
import { driveError } from './replies';

export const answer =
  (reply) =>
  ({ send }) =>
    send(reply);

export const refuse = (reason, options?) => answer(driveError(reason, options));

/** The connection breaks before Drive acts. */
export const drop = ({ response }) => response.destroy();

/** Drive acts, and the answer never arrives. */
export function loseAnswer({ handle, response }) {
  handle();
  response.destroy();
}

/** Drive acts, and then answers with a server error all the same. */
export function failAfterActing({ handle, send }) {
  handle();
  send(driveError('backendError'));
}

/**
 * Neither acts nor answers. `arrived` resolves with the request's controls, so that a test can
 * make a late upload (`handle`) or answer bit by bit (`response`).
 */
export function hold() {
  let act;
  const arrived = new Promise((resolve) => (act = resolve));
  return { act, arrived };
}
