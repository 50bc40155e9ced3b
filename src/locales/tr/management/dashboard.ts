export const dashboard = {
  title: 'Özet',
  students: 'Öğrenci',
  overdue: '7 günü aşan',
  problems: 'Sorun',
  reviewQueue: 'Bekleyen formlar',
  unassignedStudents_one: '{{count}} öğrencinin danışmanı yok',
  unassignedStudents_other: '{{count}} öğrencinin danışmanı yok',
  unassignedForms_one: '{{count}} form danışman bekliyor',
  unassignedForms_other: '{{count}} form danışman bekliyor',
  openProblems_one: '{{count}} sorun bildirimi çözüm bekliyor',
  openProblems_other: '{{count}} sorun bildirimi çözüm bekliyor',
  onlyHeadCanReview: 'Değerlendirin ya da danışman atayın',
  queue_one: '{{name}}: {{count}} form bekliyor',
  queue_other: '{{name}}: {{count}} form bekliyor',
  oldest_one: 'En eskisi {{count}} günlük',
  oldest_other: 'En eskisi {{count}} günlük',
  overdueCount: '{{number}} form 7 günü aştı',
  sentToday: 'Bugün gönderildi',
  allClear: {
    title: 'Sizi bekleyen iş yok',
    message: 'Her öğrencinin danışmanı var, bekleyen form yok.',
  },
  steps: {
    title: 'Bölümünüzü kurun',
    internship: {
      title: 'Ders ve staj ekleyin',
      message: 'Öğrencilerin uygulama yeri ve tarihleri',
    },
    forms: {
      title: 'Hedef ve form ekleyin',
      message: 'Başlangıç paketini alın ya da kendiniz hazırlayın',
    },
    consultants: {
      title: 'Danışman ekleyin',
      message: 'Formları onlar değerlendirir. Siz de değerlendirebilirsiniz.',
    },
    students: {
      title: 'Öğrencileri kaydedin',
      message: 'Bir listeden ya da tek tek',
    },
  },
};
