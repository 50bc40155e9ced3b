export const starterPack = {
  title: 'Başlangıç paketi',
  subtitle: 'Hedefleriyle birlikte ebelik formları',
  review: {
    title: 'Bölümünüz bunları gözden geçirmeli',
    message:
      'Alanlar ve aralıklar, bir ebenin kontrol etmediği, makineyle hazırlanmış bir öneridir. Hepsini sonradan düzenleyebilirsiniz.',
  },
  language: 'Formların dili',
  goalCount_one: '{{count}} hedef',
  goalCount_other: '{{count}} hedef',
  added: 'Eklendi',
  forms: 'Formlar',
  selectAll: 'Tümünü seç',
  targets: 'Bu stajın hedefleri',
  degreeTarget: 'mezuniyet için {{target}}',
  includesRequirements: 'Mezuniyet koşulları da eklenir. Sayılarını sonradan kontrol edin.',
  choose: 'Eklenecek formları seçin',
  add_one: '{{count}} form ekle',
  add_other: '{{count}} form ekle',
  applied: 'Formlar ve hedefler eklendi',
  addRequirements: 'Ebelik koşullarını kullan',
  requirementsAdded: 'Eklendi. Sayıları yönergenizle karşılaştırın.',
};
