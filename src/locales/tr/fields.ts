export const fields = {
  noAnswer: 'Yanıt yok',
  redacted: 'Gizlilik nedeniyle kaldırıldı',
  previousAnswer: 'Önceki yanıt: {{answer}}',
  futureTime: { title: 'Bugün saat henüz {{time}} olmadı', action: 'Düne al' },
  errors: {
    required: 'Bu alan zorunlu',
    invalid: 'Bu yanıtı kontrol edin',
    too_long: 'En çok {{maxLength}} karakter yazın',
    not_a_number: '36,8 gibi bir sayı girin',
    not_an_integer: 'Nokta ya da virgül olmadan tam sayı girin',
    ambiguous_number:
      'Binlikler için nokta ya da virgül kullanmayın. Ondalık sayıysa sonuna 0 ekleyin.',
    below_min: 'En az {{min}} girin',
    above_max: 'En çok {{max}} girin',
    future_date: 'Bugünü ya da daha önceki bir günü seçin',
    national_id: 'T.C. kimlik numarasını silin. Uygulama defteri hastanın kimliğini içermemelidir.',
    invalid_row: 'İşaretli izlemleri düzeltin',
    too_many_rows: 'En çok {{maxRowCount}} izlem kaydedin',
  },
};
