export const goals = {
  title: 'Hedefler',
  internship: 'Bu staj',
  met: 'Tamamlandı',
  awaitingApproval: 'Onay bekliyor',
  pace: 'Haftada {{formCount}} form gerekli',
  remaining: '{{formCount}} form daha gerekli',
  behind: 'Geride',
  approved_one: '{{count}} onaylı',
  approved_other: '{{count}} onaylı',
  pending_one: '{{count}}\u00a0bekleyen',
  pending_other: '{{count}}\u00a0bekleyen',
  metCount_one: '{{metCount}}/{{count}} hedef tamamlandı',
  metCount_other: '{{metCount}}/{{count}} hedef tamamlandı',
  empty: {
    title: 'Henüz hedef yok',
    message: 'Her stajın hedeflerini bölümünüz belirler. Eklendiklerinde burada görünür.',
  },
};
