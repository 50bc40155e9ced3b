import { containsContactDetails, isIdentifyingLabel } from '@/domain/privacy';

test.each([
  'Patient name',
  "Mother's name",
  'Name of the patient',
  'Ad Soyad',
  'HASTANIN ADI',
  'Gebenin adı',
  'T.C. Kimlik No',
  'Protokol',
  'Telefon',
  'Ev adresi',
  'Phone',
])('the label "%s" identifies a patient', (label) => {
  expect(isIdentifyingLabel(label)).toBe(true);
});

test.each(['Drug name', 'İlaç adı', 'Sorumlu ebe veya hekim', 'Hasta notu', 'Adet tarihi', ''])(
  'the label "%s" does not identify a patient',
  (label) => {
    expect(isIdentifyingLabel(label)).toBe(false);
  },
);

test.each([
  '0532 123 45 67',
  'tel:5321234567',
  '0 (212) 123-45-67',
  '+44 7700 900123',
  'a@example.edu',
])('"%s" is a contact detail', (text) => {
  expect(containsContactDetails(text)).toBe(true);
});

test.each(['TA 120/80, 3250 g, 12.03.2027 03:10', 'ÇKS 140 135 142 138', 'Apgar 8@1 min'])(
  '"%s" is not a contact detail',
  (text) => {
    expect(containsContactDetails(text)).toBe(false);
  },
);
