export const FIELD_TYPES = [
  'text',
  'number',
  'secret',
  'url',
  'phone',
  'email',
  'multiline',
] as const;
export type FieldType = (typeof FIELD_TYPES)[number];

export interface Field {
  readonly id: string;
  readonly label: string;
  readonly type: FieldType;
  /** Exactly as typed. */
  readonly value: string;
}

/** In the order they are shown and copied. */
export const ADDRESS_PARTS = [
  'buildingNumber',
  'line1',
  'line2',
  'district',
  'city',
  'region',
  'postalCode',
  'country',
] as const;
export type AddressPart = (typeof ADDRESS_PARTS)[number];
export type Address = Readonly<Record<AddressPart, string>>;

/** A calendar day, `YYYY-MM-DD`. Never an instant. */
export type Day = string;

export interface ImportantDate {
  readonly id: string;
  readonly label: string;
  /** Gregorian. Empty in a template, and in a draft until the user picks a day. */
  readonly date: Day;
  /** The Umm al-Qura day, when the user gave the date in that calendar. */
  readonly hijri: Day | null;
  readonly kind: 'expiry' | 'important';
  /** Comes round each year, in the calendar it was given in. Never set on an expiry. */
  readonly yearly: boolean;
  /** Days before the date, ascending. */
  readonly reminders: readonly number[];
}

/** What an editor holds. A template is the same shape, with its name as the title and no values. */
export interface NoteContent {
  readonly title: string;
  readonly emoji: string | null;
  readonly templateId: string | null;
  readonly pinned: boolean;
  readonly notes: string;
  readonly fields: readonly Field[];
  readonly address: Address | null;
  readonly dates: readonly ImportantDate[];
  readonly tags: readonly string[];
}

export interface Note extends NoteContent {
  readonly id: string;
  /** Milliseconds since 1970, as are the two below. */
  readonly createdAt: number;
  readonly updatedAt: number;
  readonly deletedAt: number | null;
}

export const EMPTY_ADDRESS: Address = {
  buildingNumber: '',
  line1: '',
  line2: '',
  district: '',
  city: '',
  region: '',
  postalCode: '',
  country: '',
};

export const EMPTY_CONTENT: NoteContent = {
  title: '',
  emoji: null,
  templateId: null,
  pinned: false,
  notes: '',
  fields: [],
  address: null,
  dates: [],
  tags: [],
};

/** The parts that are filled in, in order. */
export const addressLines = (address: Address): string[] =>
  ADDRESS_PARTS.map((part) => address[part]).filter((line) => line !== '');
