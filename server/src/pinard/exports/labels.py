"""The column headings and fixed values of exported tables, in English and Turkish."""

from pinard.schemas import Language

LABELS = {
    "approved": ("Approved", "Onaylandı"),
    "approved_count": ("Approved forms", "Onaylanan form"),
    "behind_goal_count": ("Goals behind schedule", "Geride kalan hedef"),
    "behind_student_count": ("Students behind schedule", "Geride kalan öğrenci"),
    "code": ("Internship", "Staj"),
    "consultant_name": ("Consultant", "Danışman"),
    "email": ("E-mail", "E-posta"),
    "end_date": ("End date", "Bitiş tarihi"),
    "full_name": ("Name", "Ad soyad"),
    "goal_count": ("Goals", "Hedef sayısı"),
    "goals_met_percent": ("Goals met (%)", "Tamamlanan hedef (%)"),
    "graduation_year": ("Graduation year", "Mezuniyet yılı"),
    "internship_code": ("Internship", "Staj"),
    "is_late": ("Late upload", "Geç gönderim"),
    "last_submitted_on": ("Last form", "Son form"),
    "median_review_hours": ("Median time to review (hours)", "Ortanca değerlendirme süresi (saat)"),
    "met_goal_count": ("Goals met", "Tamamlanan hedef"),
    "met_student_count": ("Students who met it", "Tamamlayan öğrenci"),
    "no_consultant": ("No consultant", "Danışman yok"),
    "oldest_submitted_at": ("Oldest pending form", "En eski bekleyen form"),
    "pending": ("Pending", "Bekliyor"),
    "pending_count": ("Pending forms", "Bekleyen form"),
    "prior_count": ("of which prior credit", "önceki kayıtlardan sayılan"),
    "progress_percent": ("Progress (%)", "İlerleme (%)"),
    "rejected": ("Rejected", "Reddedildi"),
    "rejected_count": ("Rejected forms", "Reddedilen form"),
    "rejection_percent": ("Rejection rate (%)", "Ret oranı (%)"),
    "review_comment": ("Reason", "Gerekçe"),
    "reviewed_at": ("Reviewed", "Değerlendirme zamanı"),
    "reviewed_count": ("Reviews", "Değerlendirme sayısı"),
    "reviewer_name": ("Reviewer", "Değerlendiren"),
    "short_count": ("Requirements not met", "Eksik koşul sayısı"),
    "site_name": ("Site", "Kurum"),
    "start_date": ("Start date", "Başlangıç tarihi"),
    "started_on": ("Started", "Başlama tarihi"),
    "status": ("Status", "Durum"),
    "student_count": ("Students", "Öğrenci sayısı"),
    "student_number": ("Student number", "Öğrenci numarası"),
    "submission_id": ("Form ID", "Form kimliği"),
    "submitted_at": ("Submitted", "Gönderim zamanı"),
    "target_count": ("Target per student", "Öğrenci başına hedef"),
    "template_version": ("Form version", "Form sürümü"),
    "term": ("Term", "Dönem"),
    "title": ("Goal", "Hedef"),
    "unit": ("Unit", "Birim"),
    "week_start": ("Week beginning", "Hafta başlangıcı"),
}


def translate_label(name: str, language: Language) -> str:
    english_label, turkish_label = LABELS[name]
    return turkish_label if language == "tr" else english_label
