export const editor = {
  save: 'Taslağı kaydet',
  submit: 'Gönder',
  resubmit: 'Yeniden gönder',
  saved: 'Taslak kaydedildi',
  submitted: 'Form gönderim için kaydedildi',
  saveFailed: 'Cihaza kaydedilemedi. Yer açıp yeniden deneyin.',
  saveState: {
    unsaved: 'Yazdıkça kaydedilir',
    saved: 'Taslak bu cihaza kaydedildi',
    failed: 'Kaydedilemedi',
  },
  countsToward: 'Sayıldığı hedefler: {{titles}}',
  countsTowardNothing: 'Bu yanıtlar henüz bir hedefe sayılmıyor',
  startedOn: 'Formu başlattığınız gün',
  startedOnHint: 'Staj tarihleri içinde olmalı, gelecekte olmamalıdır.',
};
