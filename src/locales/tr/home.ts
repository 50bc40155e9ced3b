export const home = {
  tab: 'Ana sayfa',
  greeting: 'Merhaba, {{name}}',
  daysLeft_one: 'son gün',
  daysLeft_other: '{{count}} gün kaldı',
  startsIn_one: 'yarın başlıyor',
  startsIn_other: '{{count}} gün sonra başlıyor',
  ended: 'sona erdi',
  consultant: 'Danışman: {{name}}',
  noConsultant: 'Henüz danışman atanmadı',
  draftProgress: 'Taslak · {{answeredCount}}/{{fieldCount}} yanıtlandı',
  nextGoal: 'Sıradaki hedef',
  allGoals: 'Tüm hedefler',
  empty: {
    title: 'Henüz stajınız yok',
    message: 'Bölümünüz kaydınızı yaptığında stajınız burada görünür.',
  },
};
