/** Detects text that could identify a patient. */
import { foldText } from './text';

const NATIONAL_ID_PATTERN = /(?<!\d)[1-9]\d{2}( ?)\d{3}\1\d{3}\1\d{2}(?!\d)/g;
const CONTACT_PATTERNS = [
  /[^\s@]@[^\s@]+\.[a-z]{2}/i,
  // A Turkish number with its area code, then any number with a country code.
  /(?<!\d)(0 ?\(?[2-5]|\(?5)\d{2}\)?[ -]?\d{3}[ -]?\d{2}[ -]?\d{2}(?!\d)/,
  /\+\d([ ()-]{0,2}\d){9}/,
];
const IDENTIFYING_LABEL_PATTERNS = [
  /^(full |first |last )?name$|^(ad|adi|isim|ismi)$/,
  /\b(patient|mother|woman|baby|client)( s)? (full )?(name|id|number|no)\b|\bname of (the )?(patient|mother|woman|baby)\b/,
  /\b(hasta|anne|gebe|lohusa|bebe[kg])(n?[iu]n)? (adi|ismi|no|numarasi)\b/,
  /\b(surname|national id|id number|passport|protocol (no|number)|(tele)?phone|address|e ?mail)\b/,
  /\b(soyad|soyisim|t ?c\b|tckn|kimlik|pasaport|protokol|dosya n|telefon|tel\b|adres|e ?posta)/,
];

function hasValidCheckDigits(candidate: string): boolean {
  const digits = [...candidate.replaceAll(' ', '')].map(Number);
  const computeCheckDigit = (weights: number[]): number =>
    weights.reduce((sum, weight, index) => sum + weight * (digits[index] ?? 0), 0) % 10;
  return (
    digits[9] === computeCheckDigit([7, 9, 7, 9, 7, 9, 7, 9, 7]) &&
    digits[10] === computeCheckDigit(Array<number>(10).fill(1))
  );
}

/** Detects a Turkish national id: 11 digits, the last two of which are check digits. */
export function containsNationalId(text: string): boolean {
  return text.match(NATIONAL_ID_PATTERN)?.some(hasValidCheckDigits) ?? false;
}

export function containsContactDetails(text: string): boolean {
  return CONTACT_PATTERNS.some((pattern) => pattern.test(text));
}

/** Returns whether a field with this label, in English or Turkish, asks who the patient is. */
export function isIdentifyingLabel(label: string): boolean {
  const words = foldText(label)
    .replace(/[^a-z0-9]+/g, ' ')
    .trim();
  return IDENTIFYING_LABEL_PATTERNS.some((pattern) => pattern.test(words));
}
