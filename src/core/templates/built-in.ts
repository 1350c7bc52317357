import type { BundledTemplate } from './bundled';

export const BUILT_IN_TEMPLATES: readonly BundledTemplate[] = [
  {
    id: 'personal-id',
    emoji: '🪪',
    name: { en: 'Personal ID', ar: 'هوية شخصية' },
    fields: [
      { en: 'Full name', ar: 'الاسم الكامل', type: 'text' },
      { en: 'ID number', ar: 'رقم الهوية', type: 'number' },
      { en: 'Nationality', ar: 'الجنسية', type: 'text' },
      { en: 'Place of issue', ar: 'مكان الإصدار', type: 'text' },
    ],
    dates: [
      { en: 'Expiry date', ar: 'تاريخ الانتهاء', kind: 'expiry', reminders: [30] },
      { en: 'Date of birth', ar: 'تاريخ الميلاد', kind: 'important' },
    ],
  },
  {
    id: 'vehicle',
    emoji: '🚗',
    name: { en: 'Vehicle', ar: 'مركبة' },
    fields: [
      { en: 'Plate number', ar: 'رقم اللوحة', type: 'text' },
      { en: 'Make and model', ar: 'الماركة والطراز', type: 'text' },
      { en: 'Year', ar: 'سنة الصنع', type: 'number' },
      { en: 'VIN', ar: 'رقم الهيكل', type: 'text' },
      { en: 'Registration number', ar: 'رقم رخصة السير', type: 'text' },
      { en: 'Insurance policy number', ar: 'رقم وثيقة التأمين', type: 'text' },
    ],
    dates: [
      { en: 'Registration expiry', ar: 'انتهاء رخصة السير', kind: 'expiry', reminders: [30] },
      { en: 'Insurance expiry', ar: 'انتهاء التأمين', kind: 'expiry', reminders: [30] },
    ],
  },
  {
    id: 'internet-account',
    emoji: '🌐',
    name: { en: 'Internet account', ar: 'حساب إنترنت' },
    fields: [
      { en: 'Username', ar: 'اسم المستخدم', type: 'text' },
      { en: 'Password', ar: 'كلمة المرور', type: 'secret' },
      { en: 'Website', ar: 'الموقع الإلكتروني', type: 'url' },
      { en: 'Email', ar: 'البريد الإلكتروني', type: 'email' },
      { en: 'Recovery code', ar: 'رمز الاسترداد', type: 'secret' },
    ],
  },
  {
    id: 'business',
    emoji: '💼',
    name: { en: 'Business', ar: 'نشاط تجاري' },
    fields: [
      { en: 'Company name', ar: 'اسم المنشأة', type: 'text' },
      { en: 'Commercial registration', ar: 'رقم السجل التجاري', type: 'text' },
      { en: 'Tax number', ar: 'الرقم الضريبي', type: 'text' },
      { en: 'IBAN', ar: 'رقم الآيبان', type: 'text' },
      { en: 'Phone', ar: 'الهاتف', type: 'phone' },
      { en: 'Email', ar: 'البريد الإلكتروني', type: 'email' },
      { en: 'Website', ar: 'الموقع الإلكتروني', type: 'url' },
    ],
    dates: [{ en: 'License expiry', ar: 'انتهاء الرخصة', kind: 'expiry', reminders: [30] }],
    address: true,
  },
  {
    id: 'contact',
    emoji: '👤',
    name: { en: 'Contact', ar: 'جهة اتصال' },
    fields: [
      { en: 'Full name', ar: 'الاسم الكامل', type: 'text' },
      { en: 'Mobile', ar: 'الجوال', type: 'phone' },
      { en: 'Email', ar: 'البريد الإلكتروني', type: 'email' },
      { en: 'Company', ar: 'جهة العمل', type: 'text' },
    ],
    dates: [{ en: 'Birthday', ar: 'يوم الميلاد', kind: 'important', yearly: true }],
    address: true,
  },
  {
    id: 'document',
    emoji: '📄',
    name: { en: 'Document', ar: 'وثيقة' },
    fields: [
      { en: 'Document number', ar: 'رقم الوثيقة', type: 'text' },
      { en: 'Holder', ar: 'صاحب الوثيقة', type: 'text' },
      { en: 'Issued by', ar: 'جهة الإصدار', type: 'text' },
    ],
    dates: [
      { en: 'Expiry date', ar: 'تاريخ الانتهاء', kind: 'expiry', reminders: [30] },
      { en: 'Issue date', ar: 'تاريخ الإصدار', kind: 'important' },
    ],
  },
  { id: 'blank', emoji: '📝', name: { en: 'Blank', ar: 'فارغ' }, fields: [] },
];
