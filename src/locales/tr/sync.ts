export const sync = {
  waiting: '{{items}} gönderilmeyi bekliyor',
  savedOnDevice: 'Bu cihaza kaydedildi',
  sendNow: 'Şimdi gönder',
  notUpdated: 'Güncellenemedi',
  worksOffline: 'Çalışmaya devam edebilirsiniz.',
  unsent: {
    forms_one: '{{count}} form',
    forms_other: '{{count}} form',
    reports_one: '{{count}} sorun bildirimi',
    reports_other: '{{count}} sorun bildirimi',
    decisions_one: '{{count}} karar',
    decisions_other: '{{count}} karar',
    message:
      'Henüz gönderilmedi: {{items}}. Gönderilmeyen kayıtlar bu cihazda kalır; buradan yeniden giriş yapana kadar bölümünüze ulaşmaz.',
  },
  wrongClock: {
    title: 'Bu cihazın tarihi ya da saati yanlış',
    message:
      'Cihaz ayarlarından otomatik saati açın, ardından taslaklarınızdaki tarihleri kontrol edin.',
  },
  otherTab: {
    title: 'Pinard başka bir sekmede açık',
    message:
      'O sekmeyi kullanın ya da kapatın; kapattığınızda buradan devam edersiniz. Taslaklarınız güvende.',
  },
  storageFailed: {
    title: 'Formlarınız açılamadı',
    message:
      'Cihazda boş alan olduğundan ve uygulamanın güncel olduğundan emin olun. Tarayıcıda gizli olmayan bir pencere ve https adresi kullanın.',
  },
};
