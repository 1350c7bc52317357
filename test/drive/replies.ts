export const json = (value, status = 200, headers = {}) => ({
  status,
  headers: { 'content-type': 'application/json; charset=UTF-8', ...headers },
  body: JSON.stringify(value),
});

/** Status, domain and message of each reason that Drive gives. */
const REASONS = {
  authError: [401, 'global', 'Invalid Credentials'],
  insufficientPermissions: [403, 'global', 'Insufficient Permission'],
  insufficientScopes: [403, 'global', 'The granted scopes do not give access to these spaces.'],
  rateLimitExceeded: [403, 'usageLimits', 'Rate Limit Exceeded'],
  userRateLimitExceeded: [403, 'usageLimits', 'User Rate Limit Exceeded'],
  dailyLimitExceeded: [403, 'usageLimits', 'Daily Limit Exceeded'],
  accessNotConfigured: [403, 'usageLimits', 'Google Drive API has not been used in this project.'],
  storageQuotaExceeded: [403, 'global', "The user's Drive storage quota has been exceeded."],
  fieldNotWritable: [403, 'global', 'The parents field is not directly writable in updates.'],
  notSupportedForAppDataFolderFiles: [403, 'global', 'Files in this folder cannot be trashed.'],
  notFound: [404, 'global', 'File not found.'],
  duplicate: [409, 'global', 'A file already exists with the provided ID.'],
  invalid: [400, 'global', 'Invalid Value'],
  required: [400, 'global', "The 'fields' parameter is required for this method."],
  badContent: [400, 'global', 'Malformed upload.'],
  uploadTooLarge: [413, 'global', 'Use a resumable upload beyond 5 MB.'],
  backendError: [503, 'global', 'Backend Error'],
};

export function driveError(reason, { status = REASONS[reason][0], headers = {} } = {}) {
  const [, domain, message] = REASONS[reason];
  return json(
    { error: { code: status, message, errors: [{ domain, reason, message }] } },
    status,
    headers,
  );
}

/** Drive answers with only what a mask such as `nextPageToken,files(id,name)` names. */
export function masked(value, mask) {
  if (Array.isArray(value)) return value.map((item) => masked(item, mask));
  if (mask === '*') return value;
  return Object.fromEntries(
    [...mask.matchAll(/(\w+)(?:\(([^)]*)\))?/g)]
      .filter(([, name]) => value[name] !== undefined)
      .map(([, name, inner]) => [name, inner ? masked(value[name], inner) : value[name]]),
  );
}
