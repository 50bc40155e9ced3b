export const goals = {
  title: 'Hedefler',
  met: 'Tamamlandı',
  awaitingApproval: 'Onay bekliyor',
  pace_one: 'Bitirmek için haftada {{count}}',
  pace_other: 'Bitirmek için haftada {{count}}',
  behind_one: 'Geride · haftada {{count}} gerekli',
  behind_other: 'Geride · haftada {{count}} gerekli',
  approved_one: '{{count}} onaylı',
  approved_other: '{{count}} onaylı',
  pending_one: '{{count}} bekleyen',
  pending_other: '{{count}} bekleyen',
  metCount_one: '{{metCount}}/{{count}} hedef tamamlandı',
  metCount_other: '{{metCount}}/{{count}} hedef tamamlandı',
  empty: {
    title: 'Henüz hedef yok',
    message: 'Her stajın hedeflerini bölümünüz belirler.',
  },
};
