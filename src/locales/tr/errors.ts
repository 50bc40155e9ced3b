export const errors = {
  unknown: 'Bir sorun oluştu. Yeniden deneyin.',
  network_error: 'Sunucuya ulaşılamıyor. Bağlantınızı kontrol edip yeniden deneyin.',
  timeout: 'Sunucu zamanında yanıt vermedi. Yeniden deneyin.',
  unexpected_response:
    'Pinard yanıt vermedi. Bu Wi-Fi ağının giriş sayfası varsa giriş yapıp yeniden deneyin.',
  internal_error: 'Sunucuda bir sorun oluştu. Birazdan yeniden deneyin.',
  database_unavailable: 'Sunucu şu anda hizmet veremiyor. Birazdan yeniden deneyin.',
  mail_unavailable: 'E-posta gönderilemedi. Birkaç dakika sonra yeniden deneyin.',
  not_enrolled: 'Hesabınız kayıtlı değil; bölümünüzle iletişime geçin.',
  forbidden: 'Bu kayıt yok ya da kayda erişim izniniz bulunmuyor.',
  too_large: 'Boyut {{max_megabytes}} MB sınırını aşıyor.',
  invalid_input: 'Bazı bilgiler geçersiz. Kontrol edip yeniden deneyin.',
  invalid_values: 'Bazı yanıtların düzeltilmesi gerekiyor.',
  started_on_out_of_range:
    'Başlangıç tarihi gelecekte ya da staj tarihlerinin dışında. Tarihi düzeltip yeniden gönderin.',
  enrollment_withdrawn: 'Bu stajdaki kaydınız sonlandırılmış. Bölümünüzle iletişime geçin.',
  upload_period_ended: 'Bu staj artık form kabul etmiyor. Bölümünüz süreyi uzatabilir.',
  revision_conflict: 'Bu form değişmiş. Devam etmeden önce yeniden kontrol edin.',
  decision_interrupted: 'Sunucu yanıt vermeden Pinard kapatıldı. Güvenle yeniden deneyebilirsiniz.',
  already_reviewed: 'Bu form zaten değerlendirilmiş.',
};
