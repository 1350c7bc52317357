/** What app.config.ts would put in a build. */
export const extra = {};

export const ExecutionEnvironment = {};

export default { expoConfig: { extra } };
