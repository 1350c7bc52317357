/** Of what a user adds in the editor. Apart from `validation.ts`, so that asking does not load yup. */
export const LIMITS = { title: 120, label: 60, value: 5000, fields: 50 } as const;
