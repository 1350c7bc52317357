export type Language = 'en' | 'ar';

/** Text that becomes part of a user's note, such as a template's labels, in each language. */
export type Bilingual = Readonly<Record<Language, string>>;
