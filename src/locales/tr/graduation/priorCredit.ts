export const priorCredit = {
  title: 'Önceki kayıtlar',
  description: 'Kâğıt defterden ya da yatay geçişten gelen sayılar.',
  empty: 'Kayıt yok',
  add: 'Kayıt ekle',
  requirement: 'Koşul',
  count: 'Sayı',
  note: 'Kaynak',
  noteHint: 'Örneğin “3. sınıf kâğıt defteri”. Uygulama defterinde yazılır.',
  saved: 'Önceki kayıt eklendi',
  deleted: 'Önceki kayıt silindi',
  delete: {
    label: '{{title}} kaydını sil',
    title: 'Bu önceki kayıt silinsin mi?',
    message: '“{{requirement_title}}” toplamı {{credit_count}} azalır.',
  },
};
