import type { Bilingual } from '../language';
import type { AddressPart } from './note';

export const ADDRESS_LABELS: Readonly<Record<AddressPart, Bilingual>> = {
  buildingNumber: { en: 'Building number', ar: 'رقم المبنى' },
  line1: { en: 'Street', ar: 'الشارع' },
  line2: { en: 'Unit or floor', ar: 'الوحدة أو الطابق' },
  district: { en: 'District', ar: 'الحي' },
  city: { en: 'City', ar: 'المدينة' },
  region: { en: 'Region', ar: 'المنطقة' },
  postalCode: { en: 'Postal code', ar: 'الرمز البريدي' },
  country: { en: 'Country', ar: 'الدولة' },
};
