import { getFirstName, getInitials } from '@/domain/text';

test.each([
  ['Dr. Öğr. Üyesi Gülşen Işık', 'Gülşen', 'GI'],
  ['Prof.Dr.Nur Aydın', 'Nur', 'NA'],
  ['ARŞ. GÖR. İPEK YALÇIN', 'İPEK', 'İY'],
  ['Uzm. Ebe Ayşe Arslan', 'Ayşe', 'AA'],
  ['Kaya, Doç. Dr. Nur', 'Nur', 'NK'],
  ['Aras Gör', 'Aras', 'AG'],
  ['A. Nur Kaya', 'A.', 'AK'],
  ['Ebe', 'Ebe', 'E'],
  ['', '', ''],
])('"%s" has the first name "%s" and the initials "%s"', (fullName, firstName, initials) => {
  expect([getFirstName(fullName), getInitials(fullName)]).toEqual([firstName, initials]);
});
