export const privacy = {
  contactDetails: 'Bu bir telefon numarasına ya da e-posta adresine benziyor. Hastaya aitse silin.',
  label: {
    title: 'Bu alan hastanın kimliğini açığa çıkarabilir',
    message:
      'Uygulama defterinde hastanın adı, kimlik numarası, adresi ya da telefonu bulunmamalıdır.',
  },
  redact: {
    open: 'Hasta bilgisini kaldır',
    subtitle: 'Hastanın kimliğini açığa çıkaran yanıtı seçin.',
    answer: 'Yanıt',
    commentsHint: 'Bir değerlendirme yorumu bu bilgiyi başka sözcüklerle yineliyorsa kullanın.',
    comments: 'Tüm değerlendirme yorumlarını da kaldır',
    action: 'Kalıcı olarak kaldır',
    warningTitle: 'Bu işlem geri alınamaz',
    warningMessage:
      'Yanıt, formun tüm sürümlerinden, onu alıntılayan yorumlardan ve öğrencinin telefonundan silinir. Sayılar değişmez.',
    done: 'Yanıt kaldırıldı',
  },
};
