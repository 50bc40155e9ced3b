export const profile = {
  title: 'Profil',
  department: 'Bölüm',
  language: 'Dil',
  digest: 'Günlük e-posta özeti',
  digestHint: 'Yalnızca sizi bekleyen bir iş olduğunda gönderilir.',
  signOut: 'Çıkış yap',
  confirm: 'Çıkış yapılsın mı?',
  confirmMessage: 'Yeniden giriş için internet bağlantısı ve yeni bir kod gerekir.',
  confirmUnsent: 'Gönderilmemiş kayıtlar varken çıkılsın mı?',
};
