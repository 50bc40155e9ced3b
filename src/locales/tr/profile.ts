export const profile = {
  title: 'Profil',
  department: 'Bölüm',
  language: 'Dil',
  digest: 'Günlük e-posta özeti',
  digestHint: 'Yalnızca sizi bekleyen bir iş olduğunda gönderilir.',
  signOut: 'Çıkış yap',
  confirm: 'Çıkış yapılsın mı?',
  confirmMessage: 'Yeniden giriş için internet bağlantısı ve yeni bir kod gerekir.',
  unsent_one: '{{count}} kayıt henüz gönderilmedi',
  unsent_other: '{{count}} kayıt henüz gönderilmedi',
  unsentMessage:
    'Gönderilmeyen kayıtlar yalnızca bu cihazda kalır. Bu cihazda yeniden giriş yapana kadar bölümünüze ulaşmaz.',
};
