export const forms = {
  title: 'Formlar',
  count_one: 'Defterinizde {{count}} form var',
  count_other: 'Defterinizde {{count}} form var',
  new: 'Yeni form',
  pickTemplate: 'Hangi uygulamayı kaydedeceksiniz?',
  editAndResubmit: 'Düzelt ve yeniden gönder',
  late: 'Staj bittikten sonra gönderildi',
  sentVersion: 'Danışmanınızdaki sürüm',
  noMatch: 'Bu durumda form yok',
  notRunning: 'Yalnızca devam eden bir stajınız varken yeni form açabilirsiniz.',
  filters: {
    draft: 'Taslak',
    queued: 'Sırada',
    pending: 'Bekleyen',
    rejected: 'Reddedilen',
    approved: 'Onaylanan',
  },
  empty: {
    title: 'Henüz form yok — ilk formunuzu doldurun',
    message: 'Formlar internet olmadan da doldurulur, bağlantı gelince gönderilir.',
  },
  noTemplates: {
    title: 'Doldurulacak form yok',
    message: 'Bölümünüz bu staja henüz form eklemedi. Yardım sekmesinden bildirebilirsiniz.',
  },
  missing: {
    title: 'Bu form defterinizde yok',
    message: 'Başka bir cihazdaki ya da sildiğiniz bir taslak olabilir.',
  },
  delete: {
    action: 'Taslağı sil',
    title: 'Bu taslak silinsin mi?',
    message: 'Taslak gönderilmedi; silerseniz geri getirilemez.',
    keepsSent: 'Yalnızca gönderilmemiş değişiklikleriniz silinir. Gönderdiğiniz form kalır.',
  },
  notice: {
    queued: 'Gönderilmeyi bekliyor',
    queuedMessage: 'Bu cihaza kaydedildi; bağlantı olduğunda gönderilecek.',
    serverFailed:
      'Sunucu bu formu işlerken sorun yaşadı. Form bu cihazda kayıtlı; göndermeyi denemeye devam ediyoruz.',
    refused: 'İletilemedi',
    rejected: 'Ret gerekçesi',
    conflict: 'Daha önce başka bir sürüm gönderilmiş',
    conflictMessage:
      'Değişiklikleriniz taslak olarak saklanıyor. Taslağı silebilir ya da diğer sürüm reddedilirse gönderebilirsiniz.',
  },
  history: {
    title: 'Geçmiş',
    submitted: 'Gönderildi',
    resubmitted: 'Yeniden gönderildi',
    approved: 'Onaylandı',
    rejected: 'Reddedildi',
    reverted: 'Onay geri alındı',
  },
};
