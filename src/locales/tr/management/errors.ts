export const errors = {
  last_head: 'Son bölüm başkanı pasifleştirilemez. Önce başka bir başkan ekleyin.',
  internship_code_taken: 'Bu kod başka bir stajda kullanılıyor.',
  internship_not_started: 'Bu staj henüz başlamadı. Bunun yerine pasifleştirin.',
  template_changed:
    'Siz düzenlerken bu form başka bir yerde kaydedildi. Değişiklikleriniz duruyor.',
  invalid_image: 'Görsel okunamadı. Kaldırıp yeniden gönderin.',
  image_too_large: 'Görsel {{max_megapixels}} megapikseli aşıyor. Kaldırıp yeniden gönderin.',
  already_enrolled: 'Bu öğrenci bu staja zaten kayıtlı.',
  invalid_email: '“{{email}}” bir e-posta adresi değil.',
  invalid_full_name: 'Ad soyad eksik ya da çok uzun.',
  invalid_student_number: 'Öğrenci numarası eksik ya da çok uzun.',
  invalid_internship_code: 'Staj kodu eksik ya da çok uzun.',
  invalid_consultant_email:
    'Danışman için yazılan “{{consultant_email}}” bir e-posta adresi değil.',
  invalid_graduation_year: 'Mezuniyet yılı 2028 gibi bir yıl olmalı.',
  internship_closed: '“{{internship_code}}” kodlu staj kapatılmış.',
  unknown_internship: '“{{internship_code}}” kodlu etkin bir staj yok.',
  unknown_consultant: '“{{consultant_email}}” adresli etkin bir danışman yok.',
  duplicate_row: 'Aynı öğrenci ve staj daha önceki bir satırda var.',
  email_unavailable: 'Bu e-posta adresi zaten kullanılıyor.',
  email_belongs_to_staff: 'Bu adres bir öğretim elemanına ait.',
  student_deactivated: 'Bu öğrenci pasif. Önce Kişiler’den etkinleştirin.',
  student_number_taken: 'Bu numara başka bir öğrenciye ait.',
  student_number_mismatch:
    'Bu adresteki öğrencinin numarası “{{student_number}}” değil. Baştaki sıfırlar silinmiş olabilir.',
  damaged_student_number:
    'Tablo programı öğrenci numarasını “{{student_number}}” yapmış. Sütunu metin olarak biçimlendirip yeniden yazın.',
  damaged_full_name:
    'Dosya kaydedilirken bu adın harfleri bozulmuş. Düzeltip .xlsx olarak kaydedin.',
  extra_cells: 'Bu satırda başlıktan fazla hücre var. Adın içinde virgül olabilir.',
  roster_empty: 'Dosyada öğrenci yok.',
  roster_unreadable:
    'Okunabilir bir CSV ya da .xlsx dosyası değil. Parolasız .xlsx olarak kaydedin.',
  roster_malformed:
    '{{line_number}}. satırda yanlış yerde ya da kapatılmamış bir tırnak işareti var.',
  roster_missing_columns:
    'Şu sütunlar eksik: {{missing_columns}}. {{line_number}}. satırda şunlar var: {{found_headers}}. Başlıkları aşağıdaki gibi adlandırın.',
  roster_duplicate_column:
    '“{{first_header}}” ve “{{second_header}}” sütunları aynı anlama geliyor. Birini kaldırın.',
  roster_several_sheets:
    'Birden çok sayfada öğrenci listesi var: {{sheet_names}}. Her birini ayrı dosya olarak kaydedin.',
  roster_too_many_rows: 'Dosyada {{max_rows}} satırdan fazlası var. Dosyayı bölün.',
  roster_workbook_too_large:
    'Çalışma kitabındaki veri {{max_megabytes}} MB’ı aşıyor. Listeyi yeni bir dosyaya kopyalayın.',
};
