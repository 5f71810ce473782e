import type { Currency } from '../../money';

/** A `scalar` is a surge multiplier, a rating or a percentage. */
export type Dimension = 'money' | 'duration' | 'distance' | 'scalar';

export interface Unit {
  dimension: Dimension;
  /** The unit's size in dinars or riyals, minutes, or kilometres. */
  factor: number;
  currency?: Currency;
  /** The count that the word has without a number, such as 2 for دقيقتين. */
  impliedCount?: number;
}

/** What a quantity refers to. `non_fare` is a bonus, a balance or any other such amount. */
export type Marker = 'non_fare' | 'trip' | 'pickup';

export type Connector = 'conjunction' | 'dash' | 'per' | 'plus' | 'separator';

export type Word =
  | { kind: 'unit'; unit: Unit }
  | { kind: 'marker'; marker: Marker }
  | { kind: Connector | 'neutral' | 'unknown' };

export const MINUTES_PER_SECOND = 1 / 60;

// Each list holds space-separated words in the form that normalizeText returns, without dots.

const UNIT_WORDS: [Unit, string][] = [
  [{ dimension: 'money', currency: 'JOD', factor: 1 }, 'jod jd jds dinar dinars'],
  [{ dimension: 'money', currency: 'JOD', factor: 1 }, 'دأ دا دينار دينارا دنانير'],
  [{ dimension: 'money', currency: 'JOD', factor: 0.01 }, 'piastres قرش قرشا قروش'],
  [{ dimension: 'money', currency: 'JOD', factor: 0.001 }, 'fils فلس فلسا'],
  [{ dimension: 'money', currency: 'SAR', factor: 1 }, 'sar sr riyal riyals \uFDFC \u20C1'],
  [{ dimension: 'money', currency: 'SAR', factor: 1 }, 'رس ريال ريالا ريالات'],
  [{ dimension: 'money', currency: 'SAR', factor: 0.01 }, 'halalas هللة هللات'],
  [{ dimension: 'duration', factor: 60 }, 'h hr hrs hour hours س ساعات الساعة'],
  [{ dimension: 'duration', factor: 60, impliedCount: 1 }, 'ساعة ساعه'],
  [{ dimension: 'duration', factor: 60, impliedCount: 2 }, 'ساعتين ساعتان'],
  [{ dimension: 'duration', factor: 1 }, 'min mins minutes د دقائق دقايق'],
  [{ dimension: 'duration', factor: 1, impliedCount: 1 }, 'minute دقيقة دقيقه'],
  [{ dimension: 'duration', factor: 1, impliedCount: 2 }, 'دقيقتين دقيقتان'],
  [
    { dimension: 'duration', factor: MINUTES_PER_SECOND },
    's sec secs second seconds ث ثانية ثوان ثواني',
  ],
  [{ dimension: 'distance', factor: 1 }, 'km kms kilometer kilometers kilometre kilometres'],
  [{ dimension: 'distance', factor: 1 }, 'كم كلم كيلو كيلومتر كيلومترا كيلومترات'],
  [{ dimension: 'distance', factor: 0.001 }, 'm meter meters metre metres م متر مترا أمتار'],
  [{ dimension: 'scalar', factor: 1 }, 'x × % ٪ ★ ⭐'],
];

const MARKER_WORDS: [Marker, string][] = [
  ['non_fare', 'bonus incentive tip toll discount commission balance'],
  ['non_fare', 'مكافأة مكافاة مكافآت المكافأة بونص حافز إكرامية خصم عمولة رصيد الرصيد رصيدك'],
  ['non_fare', 'hourly للساعة بالساعة للدقيقة للكيلو للكيلومتر'],
  ['trip', 'trip ride journey dropoff destination رحلة الرحلة للرحلة مشوار المشوار الوجهة للوجهة'],
  ['pickup', 'away pickup يبعد تبعد بعد عنك الراكب للراكب'],
];

const OTHER_WORDS: [Connector | 'neutral' | 'unknown', string][] = [
  ['conjunction', 'and , و'],
  ['dash', '- ‐ ‑ ‒ – — − to إلى الى'],
  ['per', '/ per a an لكل في'],
  ['plus', '+'],
  ['separator', '• · ∙ ⋅ ● | ( ) [ ] ; ؛'],
  ['neutral', 'fare price total cash card payment net estimated estimate est upfront'],
  ['neutral', 'incl includes including jordanian saudi'],
  ['neutral', 'time duration distance length eta arrival arrive rider passenger'],
  ['neutral', 'in about approx approximately less than under within from you your the of is'],
  ['neutral', 'الأجرة الاجرة أجرة اجرة السعر سعر المبلغ قيمة تكلفة التكلفة الإجمالي المجموع'],
  ['neutral', 'نقدا نقدي كاش بطاقة الدفع أردني اردني سعودي'],
  ['neutral', 'المتوقع المتوقعة المقدر المقدرة التقديري التقديرية تقريبا حوالي'],
  ['neutral', 'وقت الوقت زمن مدة المدة مسافة المسافة الوصول للوصول الانطلاق الإنطلاق'],
  ['neutral', 'على خلال من أقل اقل واحدة'],
  ['neutral', 'loading جار جاري التحميل'],
  ['unknown', '> ≥'],
];

/** Spellings that depend on their context, and the vocabulary's form of each. */
export const SPELLING_REWRITES: [RegExp, string][] = [
  [/pick[ -]up/, 'pickup'],
  [/drop[ -]off/, 'dropoff'],
  [/(\d ?h ?\d+ ?)m\b/, '$1min'],
];

function createEntries(spellings: string, word: Word): [string, Word][] {
  return spellings.split(' ').map(spelling => [spelling, word]);
}

/** A text is a quantity only if each of its words is here, so an address is never one. */
export const QUANTITY_VOCABULARY = new Map<string, Word>([
  ...UNIT_WORDS.flatMap(([unit, words]) => createEntries(words, { kind: 'unit', unit })),
  ...MARKER_WORDS.flatMap(([marker, words]) => createEntries(words, { kind: 'marker', marker })),
  ...OTHER_WORDS.flatMap(([kind, words]) => createEntries(words, { kind })),
]);
