import { once } from 'node:events';
import { request } from 'node:http';

/** Answers the chooser as a user would, and returns where the browser is sent. */
export async function chooseAccount(address, { account, allow = true }) {
  const form = new URLSearchParams(account ? { account } : { cancel: '' });
  if (allow) form.set('allow', 'on');
  const [response] = await once(request(address, { method: 'POST' }).end(`${form}`), 'response');
  response.resume();
  if (response.statusCode !== 302) throw new Error(`The chooser answered ${response.statusCode}.`);
  return response.headers.location;
}
