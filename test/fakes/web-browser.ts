import { chooseAccount } from '../drive/choose-account';

/** expo-web-browser's sign-in sheet on iOS, with a user who answers as `user` says. */
export const sheet = { user: {}, opened: [] };

export async function openAuthSessionAsync(address, returnAddress) {
  sheet.opened.push(new URL(address));
  if (sheet.user.closes) return { type: 'cancel' };
  const url = await chooseAccount(address, sheet.user);
  // The sheet only closes for the scheme that it was told to wait for.
  return url.startsWith(`${returnAddress.split(':')[0]}:`)
    ? { type: 'success', url }
    : { type: 'cancel' };
}
