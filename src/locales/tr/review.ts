export const review = {
  title: 'Değerlendirme',
  oldestFirst: 'En eskiden başlayarak',
  approve: 'Onayla',
  approved: 'Form onaylandı',
  rejected: 'Form reddedildi',
  empty: {
    title: 'Değerlendirilecek form yok',
    message: 'Öğrencilerinizin yeni formları burada görünür.',
  },
  reject: {
    open: 'Reddet',
    title: 'Bu formu neden reddediyorsunuz?',
    subtitle: '{{name}} gerekçenizi görür ve formu yeniden gönderebilir.',
    reason: 'Gerekçe',
    tooShort: 'En az 5 karakterlik bir gerekçe yazın',
    confirm: 'Formu reddet',
  },
};
