// Every entry is in the form that normalizeText returns.

/** The complete text of an accept control, without its countdown. */
export const ACCEPT_LABELS = new Set([
  'accept',
  'accept offer',
  'accept ride',
  'accept request',
  'قبول',
  'قبول العرض',
  'قبول الطلب',
  'قبول الرحلة',
  'قبول المشوار',
]);

export const DECLINE_WORDS = new Set(['decline', 'reject', 'رفض']);

/** The other words that a decline label may contain. */
export const DECLINE_QUALIFIERS = new Set([
  ...['button', 'btn', 'icon', 'this', 'the', 'offer', 'ride', 'request', 'trip', 'order'],
  ...['زر', 'العرض', 'الطلب', 'الرحلة', 'المشوار'],
]);

/** A text that contains one of these says that the offer is gone. */
export const UNAVAILABLE_PHRASES = [
  'no longer available',
  'offer expired',
  'offer has expired',
  'request expired',
  'request has expired',
  'another driver',
  'another captain',
  'لم يعد متاح',
  'لم تعد متاح',
  'سائق آخر',
  'سائق اخر',
  'كابتن آخر',
  'كابتن اخر',
  'انتهت صلاحية العرض',
  'انتهت صلاحية الطلب',
];

export type AddressField = 'pickup' | 'destination';

/** The complete text, or icon description, that precedes an address. */
export const ADDRESS_LABELS: Record<AddressField, string[]> = {
  pickup: [
    ...['pickup', 'pick up', 'from', 'origin'],
    ...['من', 'الإنطلاق', 'الانطلاق', 'الالتقاط', 'الاستلام'],
  ],
  destination: [
    ...['destination', 'dropoff', 'drop off', 'to'],
    ...['إلى', 'الى', 'الوجهة', 'نقطة الوصول', 'موقع الوصول'],
  ],
};

/** The other words that an address label may contain. */
export const ADDRESS_LABEL_QUALIFIERS = new Set([
  ...['icon', 'point', 'location', 'address'],
  ...['أيقونة', 'نقطة', 'موقع', 'مكان', 'عنوان'],
]);
