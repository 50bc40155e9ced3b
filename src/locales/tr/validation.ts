export const validation = {
  email: 'ad@universite.edu.tr biçiminde bir e-posta adresi girin.',
  required: 'Bu alanı doldurun.',
  choose: 'Birini seçin.',
  optional: 'İsteğe bağlı',
  tooLong: 'En çok {{maxLength}} karakter kullanın.',
  integerRange: '{{min}} ile {{max}} arasında bir tam sayı girin.',
  year: '2028 gibi bir yıl girin.',
  date: 'Bir tarih seçin.',
  saved: 'Kaydedildi',
};
