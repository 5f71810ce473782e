import type { Country } from '../../src/domain/country';
import type { Language } from '../../src/domain/settings/Settings';

/** Public landmarks in Amman and Riyadh. */
export const ADDRESSES: Record<Country, Record<Language, string>[]> = {
  JO: [
    { en: 'Abdali Boulevard', ar: 'بوليفارد العبدلي' },
    { en: 'City Mall, Medical St', ar: 'سيتي مول، شارع المدينة الطبية' },
    { en: 'Rainbow Street', ar: 'شارع الرينبو' },
    { en: 'Jabal Al-Weibdeh', ar: 'جبل اللويبدة' },
    { en: '7th Circle', ar: 'الدوار السابع' },
    { en: 'Queen Alia Airport', ar: 'مطار الملكة علياء' },
    { en: 'University of Jordan, North Gate', ar: 'الجامعة الأردنية، البوابة الشمالية' },
    { en: 'Taj Mall, Abdoun', ar: 'تاج مول، عبدون' },
    { en: 'Mecca Street 114', ar: 'شارع مكة 114' },
    { en: 'Sweifieh Village', ar: 'قرية الصويفية' },
    { en: 'Roman Theatre, Downtown', ar: 'المدرج الروماني، وسط البلد' },
    { en: 'Sports City Circle', ar: 'دوار المدينة الرياضية' },
  ],
  SA: [
    { en: 'Kingdom Centre, Al Olaya', ar: 'برج المملكة، العليا' },
    { en: 'King Khalid Airport, Terminal 5', ar: 'مطار الملك خالد، الصالة 5' },
    { en: 'Riyadh Park', ar: 'الرياض بارك' },
    { en: 'Tahlia Street', ar: 'شارع التحلية' },
    { en: 'Al Malqa District', ar: 'حي الملقا' },
    { en: 'King Saud University', ar: 'جامعة الملك سعود' },
    { en: 'Diriyah', ar: 'الدرعية' },
    { en: 'Granada Mall, Exit 9', ar: 'غرناطة مول، مخرج 9' },
  ],
};
