type PluralForm = 'zero' | 'one' | 'two' | 'few' | 'many' | 'other';

type ArabicKey<Key> = Key extends `${infer Base}_other` ? `${Base}_${PluralForm}` : Key;

/** Has every key of the English translation, and all six Arabic forms of each plural. */
export type ArabicTranslation<English> = {
  [Key in keyof English as ArabicKey<Key>]: English[Key] extends string
    ? string
    : ArabicTranslation<English[Key]>;
};
