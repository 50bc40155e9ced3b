-- Removes letter case and diacritics, as `foldText` in the app does: `isik` matches `Işık`.
CREATE FUNCTION fold_search_text(source text) RETURNS text LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN replace(lower(regexp_replace(normalize(source, NFD), '[\u0300-\u036f]', '', 'g')), 'ı', 'i');

GRANT EXECUTE ON FUNCTION fold_search_text TO pinard_student, pinard_consultant, pinard_head;
