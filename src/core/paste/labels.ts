import type { Bilingual } from '../language';

/** For details that came without a label. Each is chosen so that it gives the value its type. */
export const PASTE_LABELS = {
  pin: { en: 'PIN', ar: 'الرقم السري' },
  securityCode: { en: 'Security code (CVV)', ar: 'رمز الأمان (CVV)' },
  verificationCode: { en: 'Verification code', ar: 'رمز التحقق' },
  password: { en: 'Password', ar: 'كلمة المرور' },
  oneTimeCode: { en: 'One-time code', ar: 'رمز التحقق' },
  iban: { en: 'IBAN', ar: 'رقم الآيبان' },
  accountNumber: { en: 'Account number', ar: 'رقم الحساب' },
  card: { en: 'Card number', ar: 'رقم البطاقة' },
  expiry: { en: 'Expiry date', ar: 'تاريخ الانتهاء' },
  website: { en: 'Website', ar: 'الموقع الإلكتروني' },
  email: { en: 'Email', ar: 'البريد الإلكتروني' },
  phone: { en: 'Phone', ar: 'الهاتف' },
  networkName: { en: 'Network name', ar: 'اسم الشبكة' },
  networkSecurity: { en: 'Security', ar: 'نوع الأمان' },
} as const satisfies Record<string, Bilingual>;
