/** react-native-nitro-google-signin 1.3 on Android, after its Kotlin source, over the stand-in. */
export const playServices = {
  standIn: undefined,
  /** How the user answers the next sheet. */
  user: {},
  offline: false,
  sheets: 0,
  reset(standIn) {
    Object.assign(this, { standIn, user: {}, offline: false, sheets: 0 });
    configured = current = undefined;
    cachedTokens.clear();
    consents.clear();
  },
  revoke: (email) => consents.delete(email),
};

let configured, current;
const cachedTokens = new Map();
const consents = new Set();

/** Nitro keeps only the text of a Kotlin exception. */
const thrown = (message) => new Error(`com.nitrogooglesignin.GoogleSignInException: ${message}`);

const userOf = (email) => ({ id: playServices.standIn.accounts.all.get(email).id, email });

function requireConfigured() {
  if (!configured?.webClientId) throw new Error('configure() must be called first.');
}

export const GoogleOneTapSignIn = {
  configure: (settings) => void (configured = settings),
  checkPlayServices: async () => {},
  getCurrentUser: () => (current ? { user: userOf(current) } : null),
  signOut: async () => void (current = undefined),

  async presentExplicitSignIn() {
    requireConfigured();
    playServices.sheets++;
    if (playServices.user.closes) return { type: 'cancelled', data: null };
    current = playServices.user.account;
    return { type: 'success', data: { user: userOf(current) } };
  },

  async requestScopes(scopes) {
    requireConfigured();
    if (!current) throw thrown('No signed-in Google user.');
    if (cachedTokens.has(current)) return { accessToken: cachedTokens.get(current) };
    if (playServices.offline) throw thrown('7: ');
    const { accounts } = playServices.standIn;
    if (!consents.has(current)) {
      playServices.sheets++;
      const { closes, closesConsent, allow = true } = playServices.user;
      if (closes || closesConsent) throw thrown('Authorization UI cancelled.');
      if (!allow) return { accessToken: accounts.issueToken(current, 'openid') };
      consents.add(current);
    }
    cachedTokens.set(current, accounts.issueToken(current, scopes.join(' ')));
    return { accessToken: cachedTokens.get(current) };
  },

  async clearCachedAccessToken(token) {
    for (const [email, cached] of cachedTokens) if (cached === token) cachedTokens.delete(email);
  },
};
